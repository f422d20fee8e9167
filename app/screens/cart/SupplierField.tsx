import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PickerField } from '@/app/screens/cart/PickerField';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { OptionSheet } from '@/components/sheets/OptionSheet';
import type { Delivery } from '@/domain/cart/resolveDelivery';
import { formatSupplierDetail, formatSupplierName } from '@/domain/suppliers/supplier';
import { joinText } from '@/domain/text/joinText';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { chooseSupplier } from '@/redux/slices/cartSlice';

export function SupplierField({
  delivery: { supplier, isSupplierDeleted },
}: {
  delivery: Delivery;
}): ReactElement {
  const { cart: text, suppliers: suppliersText } = useText();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { showSheet, hideSheet } = useSheet();
  const suppliers = useAppSelector((state) => state.suppliers);
  const prompt = suppliers.length === 0 ? suppliersText.add : text.chooseSupplier;

  function addSupplier(): void {
    hideSheet();
    navigation.navigate('SupplierEditor', { selectsInCart: true });
  }

  function showPicker(): void {
    const options = suppliers.map((option) => ({
      value: option.id,
      title: formatSupplierName(option),
      detail: formatSupplierDetail(option),
    }));
    showSheet(
      <OptionSheet
        title={text.chooseSupplier}
        icon="storefront-outline"
        options={options}
        selectedValue={supplier?.id}
        onSelect={(supplierId) => dispatch(chooseSupplier(supplierId))}
      >
        <Button variant="outlined" icon="add" label={suppliersText.add} onPress={addSupplier} />
      </OptionSheet>,
    );
  }

  return (
    <View>
      <PickerField
        icon="storefront-outline"
        label={text.supplier}
        value={
          supplier ? joinText([formatSupplierName(supplier), supplier.contactName], ' · ') : prompt
        }
        isPrompt={!supplier}
        onPress={suppliers.length === 0 ? addSupplier : showPicker}
      />
      {isSupplierDeleted && (
        <View className="px-3 pb-3">
          <Notice message={text.supplierDeleted} />
        </View>
      )}
    </View>
  );
}
