import type { AppThunk } from '@/redux/store';

export function retryFailedWrites(): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { persistence }) => persistence.flush();
}
