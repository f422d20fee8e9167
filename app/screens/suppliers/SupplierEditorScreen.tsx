import { nanoid } from '@reduxjs/toolkit';
import { useState, type ReactElement } from 'react';

import type { StackScreenProps } from '@/app/navigation/routes';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { EditorScreen } from '@/components/form/EditorScreen';
import { ADDRESS_INPUT_PROPS, WRAPPING_INPUT_PROPS } from '@/components/form/Input';
import { SwitchField } from '@/components/form/SwitchField';
import { TextField } from '@/components/form/TextField';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ConfirmSheet } from '@/components/sheets/ConfirmSheet';
import { MessageSheet } from '@/components/sheets/MessageSheet';
import { MAX_COUNT } from '@/constants/limits';
import type { Supplier } from '@/domain/suppliers/supplier';
import {
  createSupplierForm,
  EMPTY_SUPPLIER_FORM,
  validateSupplierForm,
  type SupplierFields,
} from '@/domain/suppliers/supplierForm';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useForm } from '@/hooks/useForm';
import { useText } from '@/hooks/useLanguage';
import { useSheet } from '@/hooks/useSheet';
import { selectIsSupplierInUse } from '@/redux/selectors/cartSelectors';
import { deleteSupplier, saveSupplier } from '@/redux/slices/suppliersSlice';

function DeleteSupplierRow({
  supplier,
  onDeleted,
}: {
  supplier: Supplier;
  onDeleted(): void;
}): ReactElement {
  const { suppliers: text, common } = useText();
  const dispatch = useAppDispatch();
  const { showSheet } = useSheet();
  const isInUse = useAppSelector((state) => selectIsSupplierInUse(state, supplier.id));

  function deleteAndClose(): void {
    dispatch(deleteSupplier(supplier.id));
    onDeleted();
  }

  function askToDelete(): void {
    showSheet(
      isInUse ? (
        <MessageSheet icon="cart" title={text.inUseTitle} message={text.inUseMessage} />
      ) : (
        <ConfirmSheet
          icon="trash-outline"
          title={text.formatDeleteTitle(supplier.company)}
          message={text.deleteMessage}
          confirmLabel={common.delete}
          onConfirm={deleteAndClose}
        />
      ),
    );
  }

  return (
    <Card>
      <ListRow
        icon="trash-outline"
        tone="error"
        title={text.deleteSupplier}
        accessory={null}
        onPress={askToDelete}
      />
    </Card>
  );
}

export function SupplierEditorScreen({ route }: StackScreenProps<'SupplierEditor'>): ReactElement {
  const { suppliers: text } = useText();
  const dispatch = useAppDispatch();
  const { supplierId, selectsInCart } = route.params;
  // Read once, so that the screen keeps its content while it closes after a save or a deletion.
  const [suppliers] = useState(useAppSelector((state) => state.suppliers));
  const supplier = suppliers.find(({ id }) => id === supplierId);
  const [isDeleted, setIsDeleted] = useState(false);
  const form = useForm(
    supplier
      ? createSupplierForm(supplier)
      : { ...EMPTY_SUPPLIER_FORM, isDefault: suppliers.length === 0 },
    validateSupplierForm,
  );
  const { getFieldProps } = form;

  function saveFields(fields: SupplierFields): void {
    const identity = supplier ?? { id: nanoid(), createdAt: new Date().toISOString() };
    dispatch(saveSupplier({ supplier: { ...identity, ...fields }, selectsInCart }));
  }

  if (!supplier && suppliers.length >= MAX_COUNT.suppliers) {
    return (
      <Screen title={text.newTitle}>
        <EmptyState
          icon="storefront"
          title={text.limitTitle}
          message={text.formatLimitMessage(MAX_COUNT.suppliers)}
        />
      </Screen>
    );
  }

  return (
    <EditorScreen
      title={supplier ? text.editTitle : text.newTitle}
      form={form}
      onSave={saveFields}
      isDeleted={isDeleted}
    >
      <Card className="gap-3 p-3">
        <TextField
          label={text.fields.company}
          isRequired
          autoCapitalize="words"
          autoCorrect={false}
          {...getFieldProps('company', 'branch')}
        />
        <TextField
          label={text.fields.branch}
          autoCapitalize="words"
          autoCorrect={false}
          {...getFieldProps('branch', 'contactName')}
        />
        <TextField
          label={text.fields.contactName}
          hint={text.contactHint}
          autoCapitalize="words"
          autoCorrect={false}
          {...getFieldProps('contactName', 'email')}
        />
        <TextField
          label={text.fields.email}
          placeholder={text.emailPlaceholder}
          isRequired
          {...ADDRESS_INPUT_PROPS}
          {...getFieldProps('email', 'cc')}
        />
        <TextField
          label={text.fields.cc}
          hint={text.ccHint}
          {...ADDRESS_INPUT_PROPS}
          {...WRAPPING_INPUT_PROPS}
          {...getFieldProps('cc')}
        />
        <SwitchField
          label={text.fields.isDefault}
          hint={text.defaultHint}
          value={form.values.isDefault}
          onValueChange={(isDefault) => form.updateValues({ isDefault })}
        />
      </Card>
      {supplier && <DeleteSupplierRow supplier={supplier} onDeleted={() => setIsDeleted(true)} />}
    </EditorScreen>
  );
}
