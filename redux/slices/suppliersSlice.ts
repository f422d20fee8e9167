import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Supplier } from '@/domain/suppliers/supplier';
import { replaceUserData } from '@/redux/actions';

export const suppliersSlice = createSlice({
  name: 'suppliers',
  initialState: [] as Supplier[],
  reducers: {
    saveSupplier(
      suppliers,
      { payload: { supplier } }: PayloadAction<{ supplier: Supplier; selectsInCart?: boolean }>,
    ) {
      if (supplier.isDefault) {
        for (const otherSupplier of suppliers) otherSupplier.isDefault = false;
      }
      const index = suppliers.findIndex(({ id }) => id === supplier.id);
      suppliers[index >= 0 ? index : suppliers.length] = supplier;
    },
    deleteSupplier(suppliers, { payload: supplierId }: PayloadAction<string>) {
      return suppliers.filter(({ id }) => id !== supplierId);
    },
  },
  extraReducers: (builder) =>
    builder.addCase(replaceUserData, (_suppliers, { payload }) => payload.suppliers),
});

export const { saveSupplier, deleteSupplier } = suppliersSlice.actions;
