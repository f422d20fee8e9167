import * as fc from 'fast-check';

import { CATEGORIES } from '@/constants/categories';
import { FULFILLMENTS, TIMES_OF_DAY } from '@/constants/delivery';
import { LANGUAGES } from '@/constants/languages';
import { MAX_LENGTH, MAX_QUANTITY } from '@/constants/limits';
import { UNITS } from '@/constants/units';
import type { Cut } from '@/domain/cart/cart';
import { sumCutLengths } from '@/domain/cart/cuts';
import type { UserData } from '@/domain/userData';

const MAX_RECORD_COUNT = 4;

/** Any code point, plus the characters that JSON or UTF-8 treat specially. */
const character = fc.oneof(
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
  fc.constantFrom('"', '\\', '\n', ' ', '\u0000', '\u2028', '\ufeff', '\ud800', '²', '電'),
);

function generateText(maxLength: number, minLength = 0): fc.Arbitrary<string> {
  return fc.string({ unit: character, minLength, maxLength });
}

function generateRecords<T>(
  record: fc.Arbitrary<T>,
  idField: keyof T,
  minLength = 0,
): fc.Arbitrary<T[]> {
  const getId = (value: T): unknown => value[idField];
  return fc.uniqueArray(record, { selector: getId, minLength, maxLength: MAX_RECORD_COUNT });
}

/** Generates all of `required` and any subset of `optional`. */
function generateRecord<Required, Optional>(
  required: { [Key in keyof Required]: fc.Arbitrary<Required[Key]> },
  optional = {} as { [Key in keyof Optional]: fc.Arbitrary<Optional[Key]> },
): fc.Arbitrary<Required & Partial<Optional>> {
  return fc
    .tuple(fc.record(required), fc.record(optional, { requiredKeys: [] }))
    .map(([first, second]) => ({ ...first, ...second }) as Required & Partial<Optional>);
}

const id = fc.oneof(generateText(MAX_LENGTH.id, 1), fc.constantFrom('__proto__', 'constructor'));
const singleLine = generateText(MAX_LENGTH.singleLine);
const note = generateText(MAX_LENGTH.note);
const draft = generateText(MAX_LENGTH.draft);
const address = generateText(MAX_LENGTH.address, 1);
const quantity = fc.integer({ min: 1, max: MAX_QUANTITY });
const unit = fc.constantFrom(...UNITS);
const language = fc.option(fc.constantFrom(...LANGUAGES));
const timestamp = fc
  .date({ min: new Date(0), max: new Date('2100-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const localDate = timestamp.map((text) => text.slice(0, 10));
// These ranges keep the total of a cut list within MAX_QUANTITY.
const cuts = fc.array(
  generateRecord({
    length: fc.integer({ min: 1, max: 200 }),
    count: fc.integer({ min: 1, max: 5 }),
    tag: generateText(MAX_LENGTH.cutTag),
  }),
  { minLength: 1, maxLength: MAX_RECORD_COUNT },
);

function applyCutTotal<Line extends { qty: number; cuts?: Cut[] }>(line: Line): Line {
  return line.cuts ? { ...line, qty: sumCutLengths(line.cuts) } : line;
}

const deliveryOptions = {
  fulfillment: fc.constantFrom(...FULFILLMENTS),
  timeOfDay: fc.constantFrom(...TIMES_OF_DAY),
};

const itemText = {
  name: generateText(MAX_LENGTH.singleLine, 1),
  partNumber: generateText(MAX_LENGTH.partNumber, 1),
  maker: generateText(MAX_LENGTH.maker),
  spec: singleLine,
};

const contact = {
  company: generateText(MAX_LENGTH.singleLine, 1),
  branch: singleLine,
  contactName: singleLine,
  email: address,
  cc: fc.array(address, { maxLength: MAX_RECORD_COUNT }),
};

const settings = generateRecord({
  senderName: singleLine,
  senderCompany: singleLine,
  senderPhone: singleLine,
  defaultDestination: singleLine,
  greetingTemplate: fc.option(note),
  closingTemplate: fc.option(note),
  honorific: fc.option(singleLine),
  destinationHistory: fc.array(singleLine, { maxLength: MAX_RECORD_COUNT }),
  appLanguage: language,
  emailLanguage: language,
  lastExportStartedAt: fc.option(timestamp),
});

const supplier = generateRecord({ ...contact, id, isDefault: fc.boolean(), createdAt: timestamp });

const usageStat = generateRecord({
  itemId: id,
  orderCount: quantity,
  totalQty: quantity,
  unit,
  lastOrderedAt: timestamp,
  hiddenFromFrequent: fc.boolean(),
});

const item = generateRecord({
  ...itemText,
  id,
  category: fc.constantFrom(...CATEGORIES),
  unit,
  step: quantity,
  isCutLength: fc.boolean(),
  note,
  hidden: fc.boolean(),
  editedFromPreset: fc.boolean(),
  createdAt: timestamp,
  updatedAt: timestamp,
}).map((fields) => ({ ...fields, presetId: fields.editedFromPreset ? fields.id : null }));

const orderLine = generateRecord(
  { ...itemText, itemId: id, unit, qty: quantity, lineNote: singleLine },
  { cuts },
).map(applyCutTotal);

const order = generateRecord(
  {
    id,
    createdAt: timestamp,
    supplierId: id,
    supplierSnapshot: generateRecord(contact),
    siteName: generateText(MAX_LENGTH.siteName, 1),
    deliveryDate: localDate,
    destination: singleLine,
    note,
    lines: generateRecords(orderLine, 'itemId', 1),
    subject: generateText(MAX_LENGTH.subject),
    body: note,
    status: fc.constant('sent' as const),
  },
  deliveryOptions,
);

const cartHeader = generateRecord(
  {
    supplierId: fc.option(id),
    siteName: draft,
    deliveryDate: fc.option(localDate),
    destination: fc.option(draft),
    note: draft,
  },
  {
    ...deliveryOptions,
    acceptedPastDate: localDate,
    prefill: generateRecord({ supplierId: id, destination: singleLine }),
  },
);

/** The cart holds a line for each visible item. References to suppliers may dangle. */
export const userDataArbitrary: fc.Arbitrary<UserData> = generateRecord({
  settings,
  suppliers: generateRecords(supplier, 'id'),
  usage: generateRecords(usageStat, 'itemId'),
  items: generateRecords(item, 'id'),
  orders: generateRecords(order, 'id'),
  header: cartHeader,
  line: generateRecord({ qty: quantity, lineNote: draft }, { cuts }).map(applyCutTotal),
}).map(({ header, line, ...data }) => {
  const visibleItems = data.items.filter(({ hidden }) => !hidden);
  const lines = visibleItems.map((visible) => ({
    ...line,
    itemId: visible.id,
    unit: visible.unit,
  }));
  return { ...data, cart: { header, lines } };
});
