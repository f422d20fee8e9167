import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createKeyValueStore } from '@/services/device/keyValueStore';
import { NoMailAppError } from '@/services/types';
import { createFakeServices } from '@/test/fakes/fakeServices';
import {
  createServicesWithData,
  relaunchApp,
  renderApp,
  setAppState,
} from '@/test/support/launchApp';
import {
  getFieldValue,
  getQuantity,
  launchOnPreview,
  openMailAppAndAnswer,
  pressTwice,
} from '@/test/support/orderActions';
import { buildComposableData, CABLE } from '@/test/support/orderData';
import { enterText, leaveAppAndReturn, openTab, pressButton } from '@/test/support/userActions';

const queryPrompt = () => screen.queryByText('Did you send it?');

async function expectOneCountedOrder(): Promise<void> {
  await openTab('History');
  expect(screen.getAllByRole('button', { name: /^Block A,/ })).toHaveLength(1);
  await openTab('Frequent');
  expect(screen.getAllByText('Ordered once')).toHaveLength(2);
  await openTab('Cart');
  expect(screen.getByText('Cart is empty')).toBeOnTheScreen();
}

describe('"Did you send it?"', () => {
  let services;

  beforeEach(async () => {
    services = await launchOnPreview();
    await pressButton('Open in mail app');
  });

  test('appears on return to the foreground', async () => {
    expect(queryPrompt()).toBeNull();

    await leaveAppAndReturn();

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('does not appear when iOS only reports the app as inactive', async () => {
    await setAppState('inactive');
    await setAppState('active');

    expect(queryPrompt()).toBeNull();
  });

  test('appears on leaving the preview', async () => {
    await pressButton('Back');

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('needs an answer, even on the hardware back button', async () => {
    const listenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await leaveAppAndReturn();
    const [, handleBackPress] = listenerSpy.mock.lastCall;
    listenerSpy.mockRestore();

    await act(() => expect(handleBackPress()).toBe(true));

    expect(queryPrompt()).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  test('is not asked again after "No"', async () => {
    await leaveAppAndReturn();
    await pressButton('No');

    await relaunchApp(services);

    expect(queryPrompt()).toBeNull();
    expect(getQuantity(CABLE)).toBe('200 m');
  });

  test('can be answered with "I sent it" when no foreground event follows', async () => {
    await pressButton('I sent it');

    await expectOneCountedOrder();
  });

  test('saves one order after two hand-offs', async () => {
    await openMailAppAndAnswer('Yes');

    await expectOneCountedOrder();
  });

  test('case 13: "Yes" tapped twice saves one order', async () => {
    await leaveAppAndReturn();

    await pressTwice('Yes');

    await expectOneCountedOrder();
  });

  test('case 13: a kill at any write of "Yes" ends with one order', async () => {
    await leaveAppAndReturn();
    const snapshots = [];
    services.keyValueStore.onChange = () => snapshots.push(services.keyValueStore.clone());
    await pressButton('Yes');

    const promptStates = new Set();
    for (const keyValueStore of snapshots) {
      await relaunchApp(createFakeServices(keyValueStore));
      const isPrompted = queryPrompt() !== null;
      promptStates.add(isPrompted);
      if (isPrompted) await pressButton('Yes');
      await expectOneCountedOrder();
    }
    expect([...promptStates]).toEqual([true, false]);
  });
});

describe('the hand-off', () => {
  test('survives a kill at the moment the mail app opens, with the edited email', async () => {
    const services = await launchOnPreview();
    await enterText('Message', 'Edited before sending');
    let snapshot;
    services.mailLauncher.open = async () => void (snapshot = services.keyValueStore.clone());
    await pressButton('Open in mail app');

    await relaunchApp(createFakeServices(snapshot));

    await pressButton('Yes');
    await pressButton(/^Block A,/);
    expect(screen.getByText('Edited before sending')).toBeOnTheScreen();
  });

  test('opens one email on a double tap', async () => {
    const { mailLauncher } = await launchOnPreview();

    await pressTwice('Open in mail app');

    expect(mailLauncher.openedUrls).toHaveLength(1);
  });

  test('is not blocked by a failed write', async () => {
    const { mailLauncher, keyValueStore } = await launchOnPreview();
    keyValueStore.failWrites = true;

    await openMailAppAndAnswer('Yes');

    expect(mailLauncher.openedUrls).toHaveLength(1);
    await expectOneCountedOrder();
  });

  test('without a mail app offers "Copy text"', async () => {
    const { mailLauncher, clipboard } = await launchOnPreview();
    const body = getFieldValue('Message');
    mailLauncher.error = new NoMailAppError();

    await pressButton('Open in mail app');

    expect(screen.getByText('No mail app found')).toBeOnTheScreen();
    await pressButton('Copy text');
    expect(clipboard.copyText.mock.calls).toEqual([[body]]);
  });

  test('that fails leaves no question behind', async () => {
    const services = await launchOnPreview();
    services.mailLauncher.error = new Error('Refused');

    await pressButton('Open in mail app');

    expect(screen.getByText('The mail app did not open')).toBeOnTheScreen();
    await relaunchApp(services);
    expect(queryPrompt()).toBeNull();
  });

  test('by "Copy text" is also followed by the question', async () => {
    await launchOnPreview();

    await pressButton('Copy text');
    expect(screen.getByText('Text copied')).toBeOnTheScreen();
    await leaveAppAndReturn();

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('that fails keeps the question about an earlier copy', async () => {
    const { mailLauncher } = await launchOnPreview();
    await pressButton('Copy text');
    mailLauncher.error = new NoMailAppError();

    await pressButton('Open in mail app');
    await leaveAppAndReturn();

    expect(queryPrompt()).toBeOnTheScreen();
  });

  test('cannot be repeated from an error sheet that was open before "Yes"', async () => {
    const { mailLauncher } = await launchOnPreview();
    await pressButton('Copy text');
    mailLauncher.error = new NoMailAppError();

    await openMailAppAndAnswer('Yes');

    expect(screen.queryByRole('button', { name: 'Copy text' })).toBeNull();
  });

  test('by a failed copy is reported and leaves no question behind', async () => {
    const { clipboard } = await launchOnPreview();
    clipboard.copyText.mockRejectedValue(new Error('Refused'));

    await pressButton('Copy text');
    await leaveAppAndReturn();

    expect(screen.getByText('Could not copy the text. Try again.')).toBeOnTheScreen();
    expect(queryPrompt()).toBeNull();
  });
});

test('an order survives a restart on the AsyncStorage adapter', async () => {
  const launchOnAsyncStorage = () => renderApp(createFakeServices(createKeyValueStore()));
  const { keyValueStore } = await createServicesWithData(buildComposableData());
  await AsyncStorage.multiSet([...keyValueStore.values]);
  await launchOnAsyncStorage();
  await openTab('Cart');
  await pressButton('Create order email');
  await openMailAppAndAnswer('Yes');

  await screen.unmount();
  await launchOnAsyncStorage();

  await expectOneCountedOrder();
});
