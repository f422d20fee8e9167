import { useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RootNavigator } from '@/app/navigation/RootNavigator';
import type { RootStackParams } from '@/app/navigation/routes';
import { RenderErrorBoundary } from '@/app/RenderErrorBoundary';
import { SentPromptSheet } from '@/app/screens/email/SentPromptSheet';
import { SheetHost } from '@/components/sheets/SheetHost';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { useAppSelector } from '@/hooks/useAppStore';
import { LanguageContext, usePhoneLanguage } from '@/hooks/useLanguage';
import { selectPromptedOrder } from '@/redux/selectors/orderSelectors';

export function AppContent(): ReactElement {
  useAppLifecycle();
  const navigationRef = useNavigationContainerRef<RootStackParams>();
  const phoneLanguage = usePhoneLanguage();
  const language = useAppSelector((state) => state.settings.appLanguage) ?? phoneLanguage;
  const promptedOrder = useAppSelector(selectPromptedOrder);

  function showHistory(): void {
    navigationRef.navigate('Tabs', { screen: 'History' }, { pop: true });
  }

  return (
    <LanguageContext value={language}>
      <RenderErrorBoundary>
        <SheetHost
          requiredSheet={
            promptedOrder && <SentPromptSheet order={promptedOrder} onConfirmed={showHistory} />
          }
        >
          <RootNavigator navigationRef={navigationRef} />
        </SheetHost>
      </RenderErrorBoundary>
    </LanguageContext>
  );
}
