import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { formatLocalDate } from '@/domain/dates/localDate';

const POLL_INTERVAL_MS = 30_000;

export function getToday(): string {
  return formatLocalDate(new Date());
}

// Timers stop in the background, so a return to the foreground also triggers a check.
function subscribeToDateChange(onChange: () => void): () => void {
  const interval = setInterval(onChange, POLL_INTERVAL_MS);
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearInterval(interval);
    subscription.remove();
  };
}

/** Returns today's local date, and re-renders after midnight. */
export function useToday(): string {
  return useSyncExternalStore(subscribeToDateChange, getToday);
}
