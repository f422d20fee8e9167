import { createSlice } from '@reduxjs/toolkit';

import { setPendingOrder } from '@/redux/slices/pendingOrderSlice';

/** "Did you send it?" is deferred from the hand-off until the user returns or leaves the preview. */
export const sentPromptSlice = createSlice({
  name: 'sentPrompt',
  initialState: { isDeferred: false },
  reducers: {
    requestSentPrompt(sentPrompt) {
      sentPrompt.isDeferred = false;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(setPendingOrder, (sentPrompt) => {
      sentPrompt.isDeferred = true;
    }),
});

export const { requestSentPrompt } = sentPromptSlice.actions;
