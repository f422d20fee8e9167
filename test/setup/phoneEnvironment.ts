import { Platform } from 'react-native';
import { injectData } from 'react-native-css-interop/dist/runtime/native/styles';

jest.mock('@/app/global.css', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// NativeWind registers every core component, and React Native warns about the deprecated ones.
const deprecationSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
jest.requireActual('react-native-css-interop/dist/runtime/components');
deprecationSpy.mockRestore();

injectData(jest.requireActual(`../../node_modules/.cache/sparkslip/styles.${Platform.OS}.json`));

let consoleSpies: jest.SpyInstance[];

beforeEach(() => {
  consoleSpies = [jest.spyOn(console, 'warn'), jest.spyOn(console, 'error')];
});

// Every screen test fails on a logged warning. A test that expects one clears the spy itself.
afterEach(() => {
  const loggedCalls = consoleSpies.flatMap((spy) => spy.mock.calls);
  consoleSpies.forEach((spy) => spy.mockRestore());
  expect(loggedCalls).toEqual([]);
});
