import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { addOrderToUsage, type UsageStat } from '@/domain/orders/usage';
import { confirmOrder, deleteItem, replaceUserData } from '@/redux/actions';

function setHidden(usage: UsageStat[], itemId: string, hiddenFromFrequent: boolean): UsageStat[] {
  return original(usage).map((stat) =>
    stat.itemId === itemId ? { ...stat, hiddenFromFrequent } : stat,
  );
}

export const usageSlice = createSlice({
  name: 'usage',
  initialState: [] as UsageStat[],
  reducers: {
    hideFromFrequent(usage, { payload: itemId }: PayloadAction<string>) {
      return setHidden(usage, itemId, true);
    },
    showInFrequent(usage, { payload: itemId }: PayloadAction<string>) {
      return setHidden(usage, itemId, false);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(confirmOrder, (usage, { payload: order }) => addOrderToUsage(original(usage), order))
      .addCase(replaceUserData, (_usage, { payload }) => payload.usage)
      .addCase(deleteItem, (usage, { payload: item }) =>
        original(usage).filter((stat) => stat.itemId !== item.id),
      ),
});

export const { hideFromFrequent, showInFrequent } = usageSlice.actions;
