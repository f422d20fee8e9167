import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface StorageStatus {
  orderLoadStatus: 'loading' | 'loaded' | 'failed';
  hasWriteFailure: boolean;
  damagedKeys: string[];
}

const initialState: StorageStatus = {
  orderLoadStatus: 'loading',
  hasWriteFailure: false,
  damagedKeys: [],
};

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    reportWriteFailure(status) {
      status.hasWriteFailure = true;
    },
    reportWriteSuccess(status) {
      status.hasWriteFailure = false;
    },
    reportDamagedKeys(status, { payload: keys }: PayloadAction<string[]>) {
      status.damagedKeys.push(...keys);
    },
    dismissDamageReport(status) {
      status.damagedKeys = [];
    },
    finishOrderLoad(status) {
      status.orderLoadStatus = 'loaded';
    },
    failOrderLoad(status) {
      status.orderLoadStatus = 'failed';
    },
  },
});

export const {
  reportWriteFailure,
  reportWriteSuccess,
  reportDamagedKeys,
  dismissDamageReport,
  finishOrderLoad,
  failOrderLoad,
} = storageStatusSlice.actions;
