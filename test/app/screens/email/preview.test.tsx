import { screen } from '@testing-library/react-native';

import { describeItem } from '@/domain/catalog/describeItem';
import { DEFAULT_SETTINGS } from '@/domain/settings/settings';
import {
  getFieldValue,
  getQuantity,
  launchOnPreview,
  launchOnTab,
  openMailAppAndAnswer,
  pressStepButton,
} from '@/test/support/orderActions';
import {
  buildComposableData,
  buildPastOrder,
  OTHER_SUPPLIER,
  CABLE,
  SENDER_SETTINGS,
} from '@/test/support/orderData';
import {
  enterText,
  getSentEmail,
  leaveAppAndReturn,
  pressButton,
} from '@/test/support/userActions';

test('case 1: the mail app receives exactly the previewed body', async () => {
  const services = await launchOnTab('Cart', buildComposableData());
  await enterText(`Note for ${describeItem(CABLE)}`, 'L=3m & 5% #2');
  await pressButton('Create order email');

  await pressButton('Open in mail app');

  expect(getFieldValue('Message')).toContain('× 200m (L=3m & 5% #2)\n2. Double outlet');
  expect(getSentEmail(services).body).toBe(getFieldValue('Message'));
});

test('the mail app receives every edited field', async () => {
  const services = await launchOnPreview();
  await enterText('To', ' ｔａｎａｋａ@example.com ');
  await enterText('CC', 'a@example.com; b@example.com');
  await enterText('Subject', 'Urgent');
  await enterText('Message', 'First\nSecond');

  await pressButton('Open in mail app');

  expect(getSentEmail(services)).toEqual({
    to: 'tanaka@example.com',
    cc: 'a@example.com,b@example.com',
    subject: 'Urgent',
    body: 'First\nSecond',
  });
});

test('an invalid recipient is named and nothing is handed off', async () => {
  const { mailLauncher } = await launchOnPreview();
  await enterText('To', 'sato@example');

  await pressButton('Open in mail app');

  expect(screen.getByText('“sato@example” is not a valid email address.')).toBeOnTheScreen();
  expect(mailLauncher.openedUrls).toEqual([]);
});

test('an edited body says that Reorder keeps the lines, and Reorder does', async () => {
  await launchOnPreview();
  await enterText('Message', '1. VVF2.0-2C × 500m');
  expect(screen.getByText(/Your edits change the email only/)).toBeOnTheScreen();
  await openMailAppAndAnswer('Yes');

  await pressButton(/^Reorder, Block A/);

  expect(getQuantity(CABLE)).toBe('200 m');
});

test('"Keep editing" keeps an edited body', async () => {
  await launchOnPreview();
  await enterText('Message', 'Edited');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(getFieldValue('Message')).toBe('Edited');
});

test('"No" keeps an edited body', async () => {
  await launchOnPreview();
  await enterText('Message', 'Edited');

  await openMailAppAndAnswer('No');

  expect(getFieldValue('Message')).toBe('Edited');
});

test('an edited body does not outlive a change to the cart', async () => {
  await launchOnPreview();
  await enterText('Message', 'Edited');
  await pressButton('Back');
  await pressButton('Discard');

  await pressStepButton('Increase', CABLE);
  await pressButton('Create order email');

  expect(getFieldValue('Message')).toContain('VVF2.0-2C 2.0mm 2-core × 210m');
});

describe('without a sender name', () => {
  beforeEach(() => launchOnPreview({ settings: DEFAULT_SETTINGS }));

  async function addSenderName(): Promise<void> {
    await pressButton('Add my name');
    await enterText('Your name', 'K. Mori');
    await pressButton('Save');
  }

  test('the preview offers to set it, and is then signed', async () => {
    await addSenderName();

    expect(getFieldValue('Message')).toMatch(/\n\nThank you\.\n\nK\. Mori$/);
    expect(screen.queryByText('This email has no sender name.')).toBeNull();
  });

  test('an edited body is signed too', async () => {
    await enterText('Message', 'Edited');

    await addSenderName();

    expect(getFieldValue('Message')).toBe('Edited\n\nK. Mori');
  });
});

test('the email language applies to the wording and the preset names only', async () => {
  await launchOnPreview({ settings: { ...SENDER_SETTINGS, emailLanguage: 'ja' } });

  expect(getFieldValue('Subject')).toBe('【注文】Block A / 納品 2027-01-12');
  expect(getFieldValue('Message')).toContain('1. VVFケーブル VVF2.0-2C 2.0mm 2心 × 200m');
});

test('a line break pasted into the site name becomes a space', async () => {
  await launchOnPreview(buildComposableData({ siteName: 'Block A\r\nEast' }));

  expect(getFieldValue('Message')).toContain('Site: Block A East\n');
});

describe('an edit after "Copy text"', () => {
  beforeEach(async () => {
    await launchOnPreview();
    await pressButton('Copy text');
    await enterText('Message', 'Edited afterwards');
  });

  test('withdraws "I sent it", which would save the earlier text', () => {
    expect(screen.queryByRole('button', { name: 'I sent it' })).toBeNull();
  });

  test('is not discarded without a question', async () => {
    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('does not keep the preview open after "Yes"', async () => {
    await leaveAppAndReturn();
    await pressButton('Yes');

    expect(screen.getByRole('tab', { name: 'History' })).toBeSelected();
  });
});

test('a resent email offers the supplier’s corrected address', async () => {
  const order = buildPastOrder([[CABLE, 100]]);
  const suppliers = [{ ...OTHER_SUPPLIER, id: order.supplierId, email: 'new@example.org' }];
  await launchOnTab('History', { orders: [order], suppliers });
  await pressButton(new RegExp(`^${order.siteName}`));
  await pressButton('Resend email');

  await pressButton('Use it');

  expect(getFieldValue('To')).toBe('new@example.org');
});
