import { screen } from '@testing-library/react-native';

import { buildBackupText, buildUserData } from '@/test/durability/builders';
import { advanceTime, launchApp, relaunchApp, setAppState } from '@/test/support/launchApp';
import { getQuantity, launchOnTab, pressStepButton, pressTwice } from '@/test/support/orderActions';
import { buildComposableData, buildPastOrder, CABLE, CABLE_ROLL } from '@/test/support/orderData';
import { openTab, pressButton } from '@/test/support/userActions';

const VALID_BACKUP = buildBackupText(buildUserData({ orderCount: 3 }));

let services;

async function pickBackupFile(text: string, byteCount = text.length): Promise<void> {
  const readBytes = async () => new TextEncoder().encode(text);
  services.filePicker.pick.mockResolvedValue({ name: 'backup.json', byteCount, readBytes });
  await pressButton(/^Import backup/);
}

describe('backup', () => {
  let storedValues;

  beforeEach(async () => {
    const orders = [buildPastOrder([[CABLE, 50]])];
    services = await launchOnTab('Settings', { ...buildComposableData(), orders });
    storedValues = new Map(services.keyValueStore.values);
  });

  test('Settings says that an export is the only copy', () => {
    expect(screen.getByText(/An exported file is the only copy/)).toBeOnTheScreen();
  });

  test('export shares one dated JSON file, even on a double tap', async () => {
    await pressTwice('Export backup, Never exported');

    expect(services.fileSharer.share.mock.calls).toMatchObject([
      [{ name: 'sparkslip-backup-2027-01-11.json', mimeType: 'application/json' }],
    ]);
    expect(screen.getByText('Last export started Mon 11 Jan 2027')).toBeOnTheScreen();
  });

  test('a failed export is reported', async () => {
    services.fileSharer.share.mockRejectedValue(new Error('Disk full'));

    await pressButton(/^Export backup/);

    expect(screen.getByText('The backup was not exported')).toBeOnTheScreen();
  });

  test('an exported file brings the cart and History to a fresh install', async () => {
    await pressButton(/^Export backup/);
    const [{ text }] = services.fileSharer.share.mock.lastCall;
    await screen.unmount();
    services = await launchOnTab('Settings');

    await pickBackupFile(text);
    await pressButton('Replace all data');

    expect(screen.getByText('Backup imported')).toBeOnTheScreen();
    await relaunchApp(services);
    expect(getQuantity(CABLE)).toBe('200 m');
    await openTab('History');
    expect(screen.getByText('Depot')).toBeOnTheScreen();
  });

  test('import compares the phone with the file, and "Cancel" changes nothing', async () => {
    await pickBackupFile(VALID_BACKUP);

    expect(screen.getByText('Replace all data?')).toBeOnTheScreen();
    expect(screen.getByLabelText('Orders: This phone 1, The file 3')).toBeOnTheScreen();
    await pressButton('Cancel');
    expect(services.keyValueStore.values).toEqual(storedValues);
  });

  test('import replaces the data instead of merging it', async () => {
    await pickBackupFile(VALID_BACKUP);

    await pressButton('Replace all data');

    await openTab('History');
    expect(screen.getByText('Block 2')).toBeOnTheScreen();
    expect(screen.queryByText('Depot')).toBeNull();
  });

  test('an import that cannot be written says so', async () => {
    await pickBackupFile(VALID_BACKUP);
    services.keyValueStore.failWrites = true;

    await pressButton('Replace all data');

    expect(screen.getByText('Imported, but not saved yet')).toBeOnTheScreen();
  });

  test.each([
    ['corrupt', [VALID_BACKUP.slice(0, -20)], /It is damaged/],
    ['foreign', ['{"name":"other"}'], /It is not a Sparkslip backup/],
    ['newer', ['{"app":"sparkslip","formatVersion":2}'], /from a newer version/],
    ['oversized', [VALID_BACKUP, 101 * 1024 * 1024], /larger than 100 MB/],
  ])('a file that is %s is rejected with its cause', async (_kind, file, expectedCause) => {
    await pickBackupFile(...file);

    expect(screen.getByText(expectedCause)).toHaveTextContent(/Nothing was changed/);
    expect(services.keyValueStore.values).toEqual(storedValues);
  });
});

describe('a failed write', () => {
  beforeEach(async () => {
    services = await launchApp();
    services.keyValueStore.failWrites = true;
    await pressStepButton('Increase', CABLE);
  });

  test('shows a toast and keeps the change in memory', () => {
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(getQuantity(CABLE)).toBe('10 m');
  });

  test('leaves a banner that outlasts the toast', async () => {
    await advanceTime(60_000);
    await openTab('Cart');

    expect(screen.queryByText(/^Could not save/)).toBeNull();
    expect(screen.getByText('Not saved')).toBeOnTheScreen();
  });

  test.each([
    ['the next change', () => pressStepButton('Increase', CABLE_ROLL)],
    ['leaving the foreground', () => setAppState('background')],
    ['"Try again"', () => pressButton('Try again')],
  ])('is retried on %s', async (_description, triggerRetry) => {
    services.keyValueStore.failWrites = false;

    await triggerRetry();

    expect(screen.queryByText('Not saved')).toBeNull();
    await relaunchApp(services);
    expect(getQuantity(CABLE)).toBe('10 m');
  });

  test('stops being reported by the toast once a retry succeeds', async () => {
    services.keyValueStore.failWrites = false;

    await pressButton('Try again');

    expect(screen.queryByText(/^Could not save/)).toBeNull();
  });
});
