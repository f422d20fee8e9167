import { z } from 'zod';

import { cartSchema, EMPTY_CART } from '@/domain/cart/cart';
import { catalogItemSchema } from '@/domain/catalog/catalogItem';
import { orderSchema, type Order } from '@/domain/orders/order';
import { usageStatSchema } from '@/domain/orders/usage';
import { DEFAULT_SETTINGS, settingsSchema } from '@/domain/settings/settings';
import { supplierSchema } from '@/domain/suppliers/supplier';
import type { UserData } from '@/domain/userData';
import { splitIntoBatches } from '@/storage/batches';
import { parseJson } from '@/storage/json';

export interface StoredState extends UserData {
  pendingOrder: Order | null;
}

/** The state without its orders, by name: `settings`, `cart`, `pendingOrder` and `<list>:<page>`. */
export type NamedValues = ReadonlyMap<string, unknown>;

const LIST_NAMES = ['suppliers', 'usage', 'items'] as const;

type ListName = (typeof LIST_NAMES)[number];

/** A full page stays under 2 MB even when each character needs a six-byte JSON escape. */
export const PAGE_SIZE: Record<ListName, number> = { suppliers: 50, usage: 1_000, items: 250 };

// `z.compile` gives the same results about nine times faster, which matters for the long lists.
const SCHEMA_BY_SLICE = new Map<string, z.ZodType>([
  ['settings', settingsSchema],
  ['cart', cartSchema],
  ['pendingOrder', orderSchema.nullable()],
  ['suppliers', z.array(supplierSchema)],
  ['usage', z.compile(z.array(usageStatSchema))],
  ['items', z.compile(z.array(catalogItemSchema))],
]);

/** An unchanged list yields the same page arrays, so comparing them costs one reference check. */
const pagesByList = new WeakMap<readonly unknown[], unknown[][]>();

function splitIntoPages(list: readonly unknown[], pageSize: number): unknown[][] {
  const pages = pagesByList.get(list) ?? splitIntoBatches(list, pageSize);
  pagesByList.set(list, pages);
  return pages;
}

function splitName(name: string): { sliceName: string; pageIndex: number } {
  const [sliceName = '', pageIndex = 0] = name.split(':');
  return { sliceName, pageIndex: Number(pageIndex) };
}

export function splitIntoNamedValues(state: StoredState): NamedValues {
  const values = new Map<string, unknown>([
    ['settings', state.settings],
    ['cart', state.cart],
    ['pendingOrder', state.pendingOrder],
  ]);
  for (const listName of LIST_NAMES) {
    splitIntoPages(state[listName], PAGE_SIZE[listName]).forEach((page, pageIndex) =>
      values.set(`${listName}:${pageIndex}`, page),
    );
  }
  return values;
}

/** Returns undefined when `text` is not a valid value for `name`. */
export function parseNamedValue(name: string, text: string | null): unknown {
  const schema = SCHEMA_BY_SLICE.get(splitName(name).sliceName);
  return schema && parseJson(text, schema);
}

/**
 * Builds a state with no orders. An absent value takes its default.
 * `values` holds results of `parseNamedValue`, so each has the type of its name.
 */
export function joinNamedValues(values: NamedValues): StoredState {
  function getValue<Name extends keyof StoredState>(name: Name): StoredState[Name] | undefined {
    return values.get(name) as StoredState[Name] | undefined;
  }

  function joinPages<Name extends ListName>(listName: Name): StoredState[Name] {
    return [...values]
      .map(([name, page]) => ({ ...splitName(name), page }))
      .filter(({ sliceName }) => sliceName === listName)
      .sort((first, second) => first.pageIndex - second.pageIndex)
      .flatMap(({ page }) => page) as StoredState[Name];
  }

  return {
    settings: getValue('settings') ?? DEFAULT_SETTINGS,
    cart: getValue('cart') ?? EMPTY_CART,
    pendingOrder: getValue('pendingOrder') ?? null,
    suppliers: joinPages('suppliers'),
    usage: joinPages('usage'),
    items: joinPages('items'),
    orders: [],
  };
}
