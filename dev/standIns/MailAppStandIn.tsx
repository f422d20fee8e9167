import { useEffect, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { DetailRow } from '@/components/DetailRow';

/** In a browser, `AppState` follows the page's visibility. */
function setPageVisibility(visibility: DocumentVisibilityState): void {
  Object.defineProperty(document, 'visibilityState', { value: visibility, configurable: true });
  document.dispatchEvent(new Event('visibilitychange'));
}

interface MailAppStandInProps {
  mailtoUrl: string;
  onReturn(): void;
}

/** Shows the decoded message, and keeps the app in the background meanwhile. */
export function MailAppStandIn({ mailtoUrl, onReturn }: MailAppStandInProps): ReactElement {
  const { pathname, searchParams } = new URL(mailtoUrl);

  useEffect(() => {
    setPageVisibility('hidden');
    return () => setPageVisibility('visible');
  }, []);

  return (
    <View role="dialog" className="absolute inset-0 gap-2 bg-inputBackground p-3">
      <AppText role="heading" variant="heading">
        Stand-in mail app
      </AppText>
      <ScrollView>
        <ListCard>
          <DetailRow label="To" value={decodeURIComponent(pathname)} />
          <DetailRow label="CC" value={searchParams.get('cc') ?? ''} />
          <DetailRow label="Subject" value={searchParams.get('subject') ?? ''} />
          <AppText variant="message" className="p-3">
            {searchParams.get('body')}
          </AppText>
          <AppText testID="mailto-url" variant="detail" color="textSecondary" className="p-3">
            {mailtoUrl}
          </AppText>
        </ListCard>
      </ScrollView>
      <Button icon="arrow-back" label="Return to the app" onPress={onReturn} />
    </View>
  );
}
