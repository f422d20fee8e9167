export const MANIFEST_KEY = 'manifest';

const VALUE_KEY_PATTERN = /^([A-Za-z]+(?::\d+)?)@(\d+)$/;
const ORDER_KEY_PATTERN = /^order:(\d+)$/;

export function buildValueKey(name: string, revision: number): string {
  return `${name}@${revision}`;
}

export function buildOrderKey(sequence: number): string {
  return `order:${sequence}`;
}

export function buildQuarantineKey(damagedKey: string): string {
  return `quarantine:${damagedKey}`;
}

export function parseValueKey(key: string): [name: string, revision: number] | null {
  const [, name, revision] = VALUE_KEY_PATTERN.exec(key) ?? [];
  return name === undefined ? null : [name, Number(revision)];
}

export function parseOrderKey(key: string): number | null {
  const [, sequence] = ORDER_KEY_PATTERN.exec(key) ?? [];
  return sequence === undefined ? null : Number(sequence);
}

/** True for the key of a named value or an order, the only keys that a manifest references. */
export function isDataKey(key: string): boolean {
  return ORDER_KEY_PATTERN.test(key) || VALUE_KEY_PATTERN.test(key);
}

const DATA_AREAS = [
  'manifest',
  'settings',
  'suppliers',
  'usage',
  'cart',
  'pendingOrder',
  'items',
  'order',
] as const;

/** A storage key starts with the name of the data that it holds. */
export function listDataAreas(keys: readonly string[]): (typeof DATA_AREAS)[number][] {
  return DATA_AREAS.filter((area) => keys.some((key) => key.startsWith(area)));
}
