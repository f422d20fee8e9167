import { screen } from '@testing-library/react-native';
import { useLocales } from 'expo-localization';

import appConfig from '@/app.json';
import { launchApp, relaunchApp } from '@/test/support/launchApp';
import { getFieldValue, launchOnTab } from '@/test/support/orderActions';
import { buildComposableData, CABLE, SENDER_SETTINGS } from '@/test/support/orderData';
import { enterText, openTab, pressButton } from '@/test/support/userActions';

jest.mock('expo-localization', () => ({ useLocales: jest.fn() }));

function setPhoneLanguages(...languageCodes: string[]): void {
  jest.mocked(useLocales).mockReturnValue(languageCodes.map((languageCode) => ({ languageCode })));
}

async function composeBody(): Promise<string> {
  await openTab('Cart');
  await pressButton('Create order email');
  return getFieldValue('Message');
}

async function chooseJapaneseEmail(): Promise<void> {
  await pressButton(/^Email language/);
  await pressButton('日本語');
}

beforeEach(() => setPhoneLanguages('en'));

test('Settings shows the version', async () => {
  await launchOnTab('Settings');

  expect(screen.getByText(`Sparkslip ${appConfig.expo.version}`)).toBeOnTheScreen();
});

test('the sender and the default destination are stored and used in the email', async () => {
  const services = await launchOnTab('Settings', buildComposableData({ destination: null }));
  await pressButton(/^Your details/);
  await enterText('Your name', 'A. Ito');
  await enterText('Your company', 'Ito Denki');
  await enterText('Phone number', '03-0000-0000');
  await enterText('Default destination', 'Yard');
  await pressButton('Save');

  await relaunchApp(services);

  const body = await composeBody();
  expect(body).toContain('Deliver to: Yard\n');
  expect(body).toMatch(/\n\nA\. Ito\nIto Denki\nTel: 03-0000-0000$/);
});

describe('the wording', () => {
  beforeEach(async () => {
    await launchOnTab('Settings', buildComposableData());
    await pressButton(/^Email wording/);
  });

  test('is previewed while it is typed', async () => {
    await enterText('Honorific', '-sama');
    await enterText('Greeting', 'Good morning.');

    expect(screen.getByText(/^Dear Sato-sama,\s+Good morning\./)).toBeOnTheScreen();
  });

  test('is used in the email', async () => {
    await enterText('Greeting', 'Good morning.');
    await enterText('Closing', 'Regards,');
    await pressButton('Save');

    const body = await composeBody();

    expect(body).toContain('Dear Sato-san,\n\nGood morning.\n\nSite:');
    expect(body).toContain('\n\nRegards,\n\nK. Mori');
  });

  test("follows the email's language only where it is not edited", async () => {
    await enterText('Greeting', 'Good morning.');
    await pressButton('Save');
    await chooseJapaneseEmail();

    const body = await composeBody();

    expect(body).toContain('Sato 様\n\nGood morning.\n');
    expect(body).toContain('以上、よろしくお願いいたします。');
  });
});

describe('the language', () => {
  test.each([
    [['ja'], 'カタログ'],
    [['de', 'ja'], 'カタログ'],
    [['de'], 'Catalogue'],
  ])('of a phone set to %j names the first tab %s', async (languageCodes, tabName) => {
    setPhoneLanguages(...languageCodes);

    await launchApp();

    expect(screen.getByRole('tab', { name: tabName })).toBeOnTheScreen();
  });

  test('chosen in Settings applies at once and after a restart', async () => {
    const services = await launchOnTab('Settings');
    await pressButton(/^App language/);

    await pressButton('日本語');

    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
    await relaunchApp(services);
    expect(screen.getByLabelText('VVF2.0-2C, VVFケーブル, 2.0mm 2心')).toBeOnTheScreen();
  });

  test("of the email defaults to the app's", async () => {
    const settings = { ...SENDER_SETTINGS, appLanguage: 'ja' };
    await launchOnTab('カート', { ...buildComposableData(), settings });

    await pressButton(/メールを作成/);

    expect(screen.getByDisplayValue('【注文】Block A / 納品 2027-01-12')).toBeOnTheScreen();
  });

  test('does not change an edited preset', async () => {
    setPhoneLanguages('ja');

    await launchApp({ items: [{ ...CABLE, spec: 'Grey sheath', editedFromPreset: true }] });

    expect(screen.getByLabelText('VVF2.0-2C, VVF cable 2C, Grey sheath')).toBeOnTheScreen();
  });
});
