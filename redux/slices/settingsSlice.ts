import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import {
  addToDestinationHistory,
  DEFAULT_SETTINGS,
  type Settings,
} from '@/domain/settings/settings';
import { confirmOrder, replaceUserData } from '@/redux/actions';

export const settingsSlice = createSlice({
  name: 'settings',
  initialState: DEFAULT_SETTINGS,
  reducers: {
    updateSettings(settings, { payload }: PayloadAction<Partial<Settings>>) {
      Object.assign(settings, payload);
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(replaceUserData, (_settings, { payload }) => payload.settings)
      .addCase(confirmOrder, (settings, { payload: order }) => {
        settings.destinationHistory = addToDestinationHistory(
          settings.destinationHistory,
          order.destination,
        );
      }),
});

export const { updateSettings } = settingsSlice.actions;
