import { hideAsync } from 'expo-splash-screen';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import { LoadErrorScreen } from '@/app/screens/startup/LoadErrorScreen';
import { SplashScreen } from '@/app/screens/startup/SplashScreen';
import { LanguageContext, usePhoneLanguage } from '@/hooks/useLanguage';
import { useServices } from '@/hooks/useServices';
import { openStore, type OpenStoreResult } from '@/redux/openStore';

/** Renders `children` once the stored data is loaded into a store. */
export function StoreGate({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const phoneLanguage = usePhoneLanguage();
  const [result, setResult] = useState<OpenStoreResult | null>(null);

  useEffect(() => {
    void openStore(services).then(setResult);
  }, [services]);

  useEffect(() => {
    if (result) void hideAsync();
  }, [result]);

  if (!result) return <SplashScreen />;
  if (result.status === 'opened') return <Provider store={result.store}>{children}</Provider>;
  return (
    <LanguageContext value={phoneLanguage}>
      <LoadErrorScreen failure={result.status} />
    </LanguageContext>
  );
}
