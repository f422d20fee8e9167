import type { ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { List } from '@/components/List';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { formatSupplierDetail, formatSupplierName } from '@/domain/suppliers/supplier';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';

export function SuppliersScreen({ navigation }: StackScreenProps<'Suppliers'>): ReactElement {
  const { suppliers: text } = useText();
  const suppliers = useAppSelector((state) => state.suppliers);
  const addButton = (
    <Button icon="add" label={text.add} onPress={() => navigation.navigate('SupplierEditor', {})} />
  );

  if (suppliers.length === 0) {
    return (
      <Screen title={text.title}>
        <EmptyState icon="storefront" title={text.emptyTitle} message={text.emptyMessage}>
          {addButton}
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen title={text.title} footer={addButton}>
      <List
        data={suppliers}
        keyExtractor={(supplier) => supplier.id}
        renderItem={({ item: supplier }) => (
          <Card>
            <ListRow
              icon="storefront-outline"
              title={formatSupplierName(supplier)}
              detail={formatSupplierDetail(supplier)}
              value={supplier.isDefault ? text.defaultTag : undefined}
              onPress={() => navigation.navigate('SupplierEditor', { supplierId: supplier.id })}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
