import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import type { TabParams } from '@/app/navigation/routes';
import { TabBar } from '@/app/navigation/TabBar';
import { CartScreen } from '@/app/screens/cart/CartScreen';
import { CatalogScreen } from '@/app/screens/catalog/CatalogScreen';
import { FrequentScreen } from '@/app/screens/frequent/FrequentScreen';
import { HistoryScreen } from '@/app/screens/history/HistoryScreen';
import { SettingsScreen } from '@/app/screens/settings/SettingsScreen';

const Tab = createBottomTabNavigator<TabParams>();

export function TabNavigator(): ReactElement {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Catalog" component={CatalogScreen} />
      <Tab.Screen name="Frequent" component={FrequentScreen} />
      <Tab.Screen name="Cart" component={CartScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
