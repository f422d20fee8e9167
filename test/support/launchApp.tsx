import { act, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { App } from '@/app/App';
import { EMPTY_CART } from '@/domain/cart/cart';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import type { UserData } from '@/domain/userData';
import { replaceUserData } from '@/redux/actions';
import { openStore } from '@/redux/openStore';
import { retryFailedWrites } from '@/redux/thunks/storageThunks';
import { createFakeServices, type FakeServices } from '@/test/fakes/fakeServices';

/** Monday 11 January 2027, 09:00 local time. */
export const NOW = new Date(2027, 0, 11, 9);

const EMPTY_DATA: UserData = {
  settings: DEFAULT_SETTINGS,
  suppliers: [],
  usage: [],
  cart: EMPTY_CART,
  items: [],
  orders: [],
};

const appStateListeners = new Set<(status: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  appStateListeners.clear();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

export async function advanceTime(durationMs = 50): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function setAppState(status: AppStateStatus): Promise<void> {
  await act(() => [...appStateListeners].forEach((listener) => listener(status)));
  await advanceTime();
}

/** Renders the whole app on whatever `services.keyValueStore` holds. */
export async function renderApp(services: FakeServices): Promise<FakeServices> {
  await render(<App services={services} />);
  await advanceTime();
  return services;
}

/** Returns services whose store holds `data`, written by the app's own storage code. */
export async function createServicesWithData(data: Partial<UserData>): Promise<FakeServices> {
  const services = createFakeServices();
  const result = await openStore(services);
  if (result.status !== 'opened') throw new Error(`openStore failed: ${result.status}`);
  result.store.dispatch(replaceUserData({ ...EMPTY_DATA, ...data }));
  const write = result.store.dispatch(retryFailedWrites());
  await jest.runAllTimersAsync();
  await write;
  return createFakeServices(services.keyValueStore.clone());
}

/** Without `data`, this is a fresh install. */
export async function launchApp(data?: Partial<UserData>): Promise<FakeServices> {
  return renderApp(data ? await createServicesWithData(data) : createFakeServices());
}

/** Kills the app, with no chance to write, and starts it on what was stored. */
export async function relaunchApp(services: FakeServices): Promise<FakeServices> {
  const storedValues = services.keyValueStore.clone();
  await screen.unmount();
  return renderApp(createFakeServices(storedValues));
}
