import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRefWithCurrent,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import type { RootStackParams } from '@/app/navigation/routes';
import { TabNavigator } from '@/app/navigation/TabNavigator';
import { CutEditorScreen } from '@/app/screens/cart/CutEditorScreen';
import { EmailPreviewScreen } from '@/app/screens/email/EmailPreviewScreen';
import { OrderDetailScreen } from '@/app/screens/history/OrderDetailScreen';
import { SitesScreen } from '@/app/screens/history/SitesScreen';
import { SiteTotalsScreen } from '@/app/screens/history/SiteTotalsScreen';
import { ItemDetailScreen } from '@/app/screens/item/ItemDetailScreen';
import { ItemEditorScreen } from '@/app/screens/item/ItemEditorScreen';
import { CsvImportScreen } from '@/app/screens/settings/CsvImportScreen';
import { SenderEditorScreen } from '@/app/screens/settings/SenderEditorScreen';
import { WordingEditorScreen } from '@/app/screens/settings/WordingEditorScreen';
import { SupplierEditorScreen } from '@/app/screens/suppliers/SupplierEditorScreen';
import { SuppliersScreen } from '@/app/screens/suppliers/SuppliersScreen';
import { useThemeColors } from '@/hooks/useThemeColors';

const Stack = createNativeStackNavigator<RootStackParams>();

type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- types `useNavigation`
  interface RootNavigator extends RootStack {}
}

interface RootNavigatorProps {
  navigationRef: NavigationContainerRefWithCurrent<RootStackParams>;
}

export function RootNavigator({ navigationRef }: RootNavigatorProps): ReactElement {
  const { background } = useThemeColors();
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ItemDetail" component={ItemDetailScreen} />
        <Stack.Screen name="ItemEditor" component={ItemEditorScreen} />
        <Stack.Screen name="CutEditor" component={CutEditorScreen} />
        <Stack.Screen name="EmailPreview" component={EmailPreviewScreen} />
        <Stack.Screen name="OrderDetail" component={OrderDetailScreen} />
        <Stack.Screen name="Sites" component={SitesScreen} />
        <Stack.Screen name="SiteTotals" component={SiteTotalsScreen} />
        <Stack.Screen name="Suppliers" component={SuppliersScreen} />
        <Stack.Screen name="SupplierEditor" component={SupplierEditorScreen} />
        <Stack.Screen name="SenderEditor" component={SenderEditorScreen} />
        <Stack.Screen name="WordingEditor" component={WordingEditorScreen} />
        <Stack.Screen name="CsvImport" component={CsvImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
