import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { Order, OrderContent } from '@/domain/orders/order';

export type TabParams = {
  Catalog: undefined;
  Frequent: undefined;
  /** `highlight` scrolls to the line of `itemId`, or without it to the delivery details. */
  Cart: { highlight?: { itemId?: string } } | undefined;
  History: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams>;
  ItemDetail: { itemId: string };
  /** `unlistedText` pre-fills a new item, which goes into the cart on save. */
  ItemEditor: { itemId?: string; unlistedText?: string };
  CutEditor: { itemId: string };
  EmailPreview: { content: OrderContent } | { resentOrder: Order };
  OrderDetail: { order: Order };
  Sites: undefined;
  SiteTotals: { siteName: string };
  Suppliers: undefined;
  SupplierEditor: { supplierId?: string; selectsInCart?: boolean };
  SenderEditor: undefined;
  WordingEditor: undefined;
  CsvImport: undefined;
};

export type StackScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>;
export type TabScreenProps<Name extends keyof TabParams> = BottomTabScreenProps<TabParams, Name>;
