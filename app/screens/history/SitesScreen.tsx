import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { OrderLoadNotice } from '@/app/screens/history/OrderLoadNotice';
import { Card } from '@/components/Card';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { listSites } from '@/domain/history/historyRows';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';

export function SitesScreen({ navigation }: StackScreenProps<'Sites'>): ReactElement {
  const text = useText();
  const sites = listSites(useAppSelector((state) => state.orders));
  return (
    <Screen title={text.siteTotals.chooseSite}>
      <OrderLoadNotice />
      <List
        data={sites}
        keyExtractor={(site) => site.siteName}
        renderItem={({ item: { siteName, orderCount } }) => (
          <Card>
            <ListRow
              icon="business-outline"
              tone="secondary"
              title={siteName}
              detail={text.common.formatOrderCount(orderCount)}
              onPress={() => navigation.navigate('SiteTotals', { siteName })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
