import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { App } from '@/app/App';
import { BrowserPreview } from '@/dev/standIns/BrowserPreview';
import { deviceServices } from '@/services/device';

function PhoneApp(): ReactElement {
  return <App services={deviceServices} />;
}

registerRootComponent(Platform.OS === 'web' ? BrowserPreview : PhoneApp);
