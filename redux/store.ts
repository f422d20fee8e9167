import {
  configureStore,
  type ThunkAction,
  type ThunkDispatch,
  type Store,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { Persistence } from '@/redux/persistence';
import { rootReducer, type RootState } from '@/redux/rootReducer';
import type { Services } from '@/services/types';

export interface ThunkExtra {
  services: Services;
  persistence: Persistence;
}

export type { RootState };
export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;
export type AppStore = Omit<Store<RootState>, 'dispatch'> & { dispatch: AppDispatch };
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkExtra, UnknownAction>;

export function createAppStore(extra: ThunkExtra, preloadedState: Partial<RootState>): AppStore {
  return configureStore({
    reducer: rootReducer,
    preloadedState,
    // The two development checks traverse every stored order on each action.
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: extra },
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}
