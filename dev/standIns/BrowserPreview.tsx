import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { App } from '@/app/App';
import { createBrowserServices } from '@/dev/standIns/browserServices';
import { cancelClickAfterDrag } from '@/dev/standIns/cancelClickAfterDrag';
import { MailAppStandIn } from '@/dev/standIns/MailAppStandIn';

/** Makes text inputs behave as on a phone: they grow with their text and draw no focus ring. */
const INPUT_CSS = 'textarea { field-sizing: content } input, textarea { outline: none }';

/**
 * On a phone, a screen under another keeps its layout. The browser's stack navigator sets
 * `display: none`, so each list measures its rows as 0 high and renders hundreds of them.
 */
const COVERED_SCREEN_CSS =
  '[aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden }';

const PHONE_FRAME_STYLE = {
  flex: 1,
  maxWidth: 480,
  marginHorizontal: 'auto',
  overflow: 'hidden',
} as const;

export function BrowserPreview(): ReactElement {
  const [mailtoUrl, setMailtoUrl] = useState<string | null>(null);
  const [services] = useState(() => createBrowserServices(setMailtoUrl));
  useEffect(() => cancelClickAfterDrag(), []);

  return (
    <View style={PHONE_FRAME_STYLE}>
      <style>{INPUT_CSS}</style>
      <style>{COVERED_SCREEN_CSS}</style>
      <App services={services} />
      {mailtoUrl !== null && (
        <MailAppStandIn mailtoUrl={mailtoUrl} onReturn={() => setMailtoUrl(null)} />
      )}
    </View>
  );
}
