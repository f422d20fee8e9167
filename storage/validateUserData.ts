import { z } from 'zod';

import { MAX_COUNT } from '@/constants/limits';
import { cartSchema, type CartLine } from '@/domain/cart/cart';
import { sumCutLengths } from '@/domain/cart/cuts';
import { catalogItemSchema, isOwnItem } from '@/domain/catalog/catalogItem';
import { orderSchema } from '@/domain/orders/order';
import { usageStatSchema } from '@/domain/orders/usage';
import { settingsSchema } from '@/domain/settings/settings';
import { supplierSchema } from '@/domain/suppliers/supplier';
import type { UserData } from '@/domain/userData';
import { splitIntoBatches, yieldToEventLoop, type ProgressListener } from '@/storage/batches';
import { countUtf8Bytes } from '@/domain/text/countUtf8Bytes';

/** Android cannot read a value of this size. */
const MAX_VALUE_BYTES = 2_000_000;

const BATCH_SIZE = { items: 1_000, usage: 1_000, orders: 100 } as const;

/** The message is the path of the invalid field, then the rule that it breaks. */
export class InvalidDataError extends Error {}

/** The long lists are validated separately, in batches. */
const outlineSchema = z.object({
  settings: settingsSchema,
  suppliers: z.array(supplierSchema).max(MAX_COUNT.suppliers),
  cart: cartSchema,
  items: z.array(z.unknown()),
  usage: z.array(z.unknown()),
  orders: z.array(z.unknown()),
});

const itemSchema = catalogItemSchema.refine(
  (item) => isOwnItem(item) || item.id === item.presetId,
  {
    path: ['presetId'],
    message: 'Expected null or the value of id',
  },
);

// Only an order that is mostly control characters, at six bytes each, can reach the size.
const storableOrderSchema = orderSchema.refine(
  (order) => countUtf8Bytes(JSON.stringify(order)) < MAX_VALUE_BYTES,
  `Expected fewer than ${MAX_VALUE_BYTES} bytes`,
);

export function parseField<T>(
  schema: z.ZodType<T>,
  value: unknown,
  path: readonly PropertyKey[],
): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const issuePath = [...path, ...(issue?.path ?? [])];
  throw new InvalidDataError(`${issuePath.join('.') || 'data'}: ${issue?.message}`);
}

function assertUniqueIds<T>(path: string, records: readonly T[], idField: keyof T): void {
  const ids = new Set<unknown>();
  for (const { [idField]: id } of records) {
    if (ids.has(id)) throw new InvalidDataError(`${path}: Duplicate id ${id}`);
    ids.add(id);
  }
}

function assertValidLines(path: string, lines: readonly CartLine[]): void {
  assertUniqueIds(path, lines, 'itemId');
  const index = lines.findIndex(({ qty, cuts }) => cuts && sumCutLengths(cuts) !== qty);
  if (index >= 0) throw new InvalidDataError(`${path}.${index}.qty: Expected the total of cuts`);
}

/** A reference to a deleted item or supplier is valid: the app produces those itself. */
function assertConsistency({ suppliers, cart, items, usage, orders }: UserData): void {
  assertUniqueIds('suppliers', suppliers, 'id');
  assertValidLines('cart.lines', cart.lines);
  assertUniqueIds('items', items, 'id');
  assertUniqueIds('usage', usage, 'itemId');
  assertUniqueIds('orders', orders, 'id');
  orders.forEach((order, index) => assertValidLines(`orders.${index}.lines`, order.lines));
  if (items.filter(isOwnItem).length > MAX_COUNT.ownItems) {
    throw new InvalidDataError(`items: Expected at most ${MAX_COUNT.ownItems} own items`);
  }
}

/** Returns a copy of `input` without unknown fields, or rejects with `InvalidDataError`. */
export async function validateUserData(
  input: unknown,
  onProgress?: ProgressListener,
): Promise<UserData> {
  const outline = parseField(outlineSchema, input, []);
  const totalCount = outline.items.length + outline.usage.length + outline.orders.length;
  let validatedCount = 0;

  async function parseList<T>(name: keyof typeof BATCH_SIZE, schema: z.ZodType<T>): Promise<T[]> {
    const compiledSchema = z.compile(schema);
    const records: T[] = [];
    for (const batch of splitIntoBatches(outline[name], BATCH_SIZE[name])) {
      if (records.length > 0) await yieldToEventLoop();
      for (const record of batch) {
        records.push(parseField(compiledSchema, record, [name, records.length]));
      }
      validatedCount += batch.length;
      onProgress?.(validatedCount / totalCount);
    }
    return records;
  }

  const data: UserData = {
    ...outline,
    items: await parseList('items', itemSchema),
    usage: await parseList('usage', usageStatSchema),
    orders: await parseList('orders', storableOrderSchema),
  };
  assertConsistency(data);
  return data;
}
