import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAppDispatch } from '@/hooks/useAppStore';
import { requestSentPrompt } from '@/redux/slices/sentPromptSlice';
import { retryFailedWrites } from '@/redux/thunks/storageThunks';

/** Retries failed writes on leaving the foreground, and asks about a pending order on return. */
export function useAppLifecycle(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    // iOS also reports `inactive` for the control center, without the user leaving the app.
    let wasInBackground = false;
    const subscription = AppState.addEventListener('change', (status) => {
      if (status !== 'active') {
        if (status === 'background') wasInBackground = true;
        void dispatch(retryFailedWrites());
      } else if (wasInBackground) {
        wasInBackground = false;
        dispatch(requestSentPrompt());
      }
    });
    return () => subscription.remove();
  }, [dispatch]);
}
