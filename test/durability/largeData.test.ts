import { MAX_COUNT, MAX_LENGTH, MAX_QUANTITY } from '@/constants/limits';
import type { Order } from '@/domain/orders/order';
import type { UserData } from '@/domain/userData';
import { importBackup } from '@/redux/thunks/backupThunks';
import { countUtf8Bytes } from '@/domain/text/countUtf8Bytes';
import { PAGE_SIZE } from '@/storage/namedValues';
import {
  buildBackupText,
  buildItem,
  buildList,
  buildOrder,
  buildSupplier,
  buildUserData,
} from '@/test/durability/builders';
import { TestApp } from '@/test/durability/TestApp';
import { MAX_READABLE_BYTES } from '@/test/fakes/FakeKeyValueStore';

const TIMEOUT_MS = 120_000;

/** The longest in UTF-8. */
const FOUR_BYTE_CHARACTER = '𠮷';
/** The longest in JSON, which escapes it. */
const SIX_BYTE_CHARACTER = '\u0001';

const LONGEST_TIMESTAMP = '2027-01-10T03:00:00.'.padEnd(MAX_LENGTH.timestamp - 1, '0') + 'Z';

/** Fills every text field of every record to its limit with `character`. */
function buildDataAtLimits(character: string): UserData {
  const repeatCharacter = (length: number): string => character.repeat(length);
  const buildId = (index: number): string =>
    repeatCharacter(MAX_LENGTH.id - 4) + String(index).padEnd(4, '-');
  const singleLine = repeatCharacter(MAX_LENGTH.singleLine);
  const note = repeatCharacter(MAX_LENGTH.note);
  const draft = repeatCharacter(MAX_LENGTH.draft);
  const itemText = {
    name: singleLine,
    partNumber: repeatCharacter(MAX_LENGTH.partNumber),
    maker: repeatCharacter(MAX_LENGTH.maker),
    spec: singleLine,
  };
  const contact = {
    company: singleLine,
    branch: singleLine,
    contactName: singleLine,
    email: repeatCharacter(MAX_LENGTH.address),
    cc: buildList(MAX_COUNT.ccAddresses, () => repeatCharacter(MAX_LENGTH.address)),
  };
  const lines = buildList(MAX_COUNT.cartLines, (index) => ({
    itemId: buildId(index),
    qty: 9_980,
    unit: 'm' as const,
    cuts: buildList(MAX_COUNT.cutsPerLine, () => ({
      length: 499,
      count: 1,
      tag: repeatCharacter(MAX_LENGTH.cutTag),
    })),
  }));
  const order: Order = {
    ...buildOrder(0, []),
    supplierSnapshot: contact,
    siteName: repeatCharacter(MAX_LENGTH.siteName),
    destination: singleLine,
    note,
    lines: lines.map((line) => ({ ...line, ...itemText, lineNote: singleLine })),
    subject: repeatCharacter(MAX_LENGTH.subject),
    body: repeatCharacter(MAX_LENGTH.emailBody),
  };
  const { settings, cart } = buildUserData();
  return {
    settings: { ...settings, greetingTemplate: note, closingTemplate: note },
    suppliers: buildList(MAX_COUNT.suppliers, (index) => ({
      ...buildSupplier(index),
      ...contact,
      id: buildId(index),
    })),
    usage: buildList(PAGE_SIZE.usage + 1, (index) => ({
      itemId: buildId(index),
      orderCount: Number.MAX_SAFE_INTEGER,
      totalQty: Number.MAX_SAFE_INTEGER,
      unit: 'rigidLength',
      lastOrderedAt: LONGEST_TIMESTAMP,
      hiddenFromFrequent: false,
    })),
    cart: {
      lines: lines.map((line) => ({ ...line, lineNote: draft })),
      header: { ...cart.header, siteName: draft, destination: draft, note: draft },
    },
    items: buildList(PAGE_SIZE.items + 1, (index) => ({
      ...buildItem(index),
      ...itemText,
      id: buildId(index),
      step: MAX_QUANTITY,
      note,
      createdAt: LONGEST_TIMESTAMP,
      updatedAt: LONGEST_TIMESTAMP,
    })),
    orders: [order],
  };
}

function listOversizedKeys(app: TestApp): string[] {
  return [...app.storage.values]
    .filter(([, value]) => countUtf8Bytes(value) >= MAX_READABLE_BYTES)
    .map(([key]) => key);
}

test(
  'case 5: 1,000 ten-line orders all load from a store that rejects reads over 2 MB',
  async () => {
    const data = buildUserData({ itemCount: 50, orderCount: 1_000, linesPerOrder: 10 });
    expect(countUtf8Bytes(JSON.stringify(data.orders))).toBeGreaterThan(MAX_READABLE_BYTES);

    const app = await TestApp.launchWith(data);

    expect(app.state.orders).toEqual(data.orders);
  },
  TIMEOUT_MS,
);

describe('a backup of 5,000 orders and 10,000 own items', () => {
  const data = buildUserData({ itemCount: 10_000, orderCount: 5_000, linesPerOrder: 4 });
  const validationProgress: number[] = [];
  const writeProgress: number[] = [];
  let app: TestApp;

  beforeAll(async () => {
    app = await TestApp.launch();
    const result = await app.pickFile(buildBackupText(data), (fraction) =>
      validationProgress.push(fraction),
    );
    if (result.status !== 'valid') throw new Error(`pickBackup returned ${result.status}`);
    await app.dispatch(importBackup(result.data, (fraction) => writeProgress.push(fraction)));
  }, TIMEOUT_MS);

  test(
    'loads whole after a restart',
    async () => {
      expect((await app.restart()).userData).toEqual(data);
    },
    TIMEOUT_MS,
  );

  test.each([
    ['validation', validationProgress],
    ['writing', writeProgress],
  ])('reports rising progress up to 1 during %s', (_phase, fractions) => {
    expect(fractions.length).toBeGreaterThan(20);
    expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
    expect(fractions.at(-1)).toBe(1);
  });
});

describe('with every field at its limit', () => {
  test('no value reaches 2 MB with four-byte characters', async () => {
    const data = buildDataAtLimits(FOUR_BYTE_CHARACTER);
    const app = await TestApp.launch();

    await app.importFile(buildBackupText(data));

    expect(listOversizedKeys(app)).toEqual([]);
    expect((await app.restart()).userData).toEqual(data);
  });

  test('no page or cart reaches 2 MB with six-byte characters', async () => {
    const data = { ...buildDataAtLimits(SIX_BYTE_CHARACTER), orders: [] };
    const app = await TestApp.launch();

    await app.importFile(buildBackupText(data));

    expect(listOversizedKeys(app)).toEqual([]);
    expect((await app.restart()).userData).toEqual(data);
  });

  test('a backup with an order of six-byte characters is rejected', async () => {
    const app = await TestApp.launch();

    const result = await app.pickFile(buildBackupText(buildDataAtLimits(SIX_BYTE_CHARACTER)));

    expect(result).toEqual({
      status: 'rejected',
      cause: 'invalidData',
      detail: 'orders.0: Expected fewer than 2000000 bytes',
    });
  });
});
