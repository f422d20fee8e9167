import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import appConfig from '@/app.json';
import { BackupSection } from '@/app/screens/settings/BackupSection';
import { CatalogSection } from '@/app/screens/settings/CatalogSection';
import { LanguageSection } from '@/app/screens/settings/LanguageSection';
import { AppText } from '@/components/AppText';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScrollContent } from '@/components/ScrollContent';
import { SectionLabel } from '@/components/SectionLabel';
import { joinText } from '@/domain/text/joinText';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';

export function SettingsScreen(): ReactElement {
  const { settings: text, suppliers, tabs } = useText();
  const navigation = useNavigation();
  const supplierCount = useAppSelector((state) => state.suppliers.length);
  const { senderName, senderCompany, defaultDestination } = useAppSelector(
    (state) => state.settings,
  );

  return (
    <Screen isTab title={tabs.Settings}>
      <ScrollContent>
        <SectionLabel label={text.ordersSection} />
        <ListCard>
          <ListRow
            icon="storefront-outline"
            title={suppliers.title}
            detail={suppliers.formatCount(supplierCount)}
            onPress={() => navigation.navigate('Suppliers')}
          />
          <ListRow
            icon="person-outline"
            title={text.senderTitle}
            detail={
              joinText([senderName, senderCompany, defaultDestination], ' · ') || text.senderSummary
            }
            onPress={() => navigation.navigate('SenderEditor')}
          />
          <ListRow
            icon="chatbox-ellipses-outline"
            title={text.wordingTitle}
            detail={text.wordingSummary}
            onPress={() => navigation.navigate('WordingEditor')}
          />
        </ListCard>
        <BackupSection />
        <CatalogSection />
        <LanguageSection />
        <AppText variant="detail" color="textSecondary" className="pt-3 text-center">
          {text.formatVersion(appConfig.expo.version)}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
