export const MAX_QUANTITY = 9_999;

export const MAX_COUNT = {
  ownItems: 10_000,
  suppliers: 200,
  ccAddresses: 10,
  cartLines: 200,
  cutsPerLine: 20,
  destinationHistory: 20,
  reorderMultiplier: 99,
} as const;

/** Maximum text lengths, in Unicode code points. */
export const MAX_LENGTH = {
  id: 32,
  timestamp: 32,
  cutTag: 20,
  partNumber: 60,
  maker: 60,
  siteName: 60,
  singleLine: 100,
  address: 254,
  subject: 254,
  note: 500,
  /** Text saved on every keystroke. It may exceed its field's limit until the user corrects it. */
  draft: 1_000,
  emailBody: 250_000,
} as const;

/** Shared by the item editor and the CSV import. */
export const MAX_ITEM_TEXT_LENGTH = {
  name: MAX_LENGTH.singleLine,
  partNumber: MAX_LENGTH.partNumber,
  maker: MAX_LENGTH.maker,
  spec: MAX_LENGTH.singleLine,
  note: MAX_LENGTH.note,
} as const;

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = {
  csv: 5 * BYTES_PER_MEGABYTE,
  backup: 100 * BYTES_PER_MEGABYTE,
} as const;
