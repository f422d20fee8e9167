import { z } from 'zod';

import { orderSchema, type Order } from '@/domain/orders/order';
import type { KeyValueStore } from '@/services/types';
import { parseJson } from '@/storage/json';
import { buildOrderKey, buildValueKey, isDataKey, MANIFEST_KEY } from '@/storage/keys';
import {
  EMPTY_MANIFEST,
  newerFormatSchema,
  parseManifest,
  rebuildManifest,
  type Manifest,
} from '@/storage/manifest';
import { parseNamedValue, type NamedValues } from '@/storage/namedValues';

const compiledOrderSchema = z.compile(orderSchema);

export type LoadFailure = 'readFailed' | 'missingManifest' | 'newerFormat';

export interface DamagedValue {
  key: string;
  /** Null when the manifest references a key that does not exist. */
  text: string | null;
}

export interface StorageContent {
  manifest: Manifest;
  /** False on a fresh install, and when `manifest` was rebuilt from the keys. */
  isManifestStored: boolean;
  values: NamedValues;
  damagedValues: DamagedValue[];
}

export interface OrderBatch {
  /** One entry for each requested sequence, in the requested order; null for a damaged order. */
  orderBySequence: Map<number, Order | null>;
  damagedValues: DamagedValue[];
}

async function readNamedValues(store: KeyValueStore, manifest: Manifest): Promise<StorageContent> {
  const references = [...manifest.revisionByName].map(([name, revision]) => ({
    name,
    key: buildValueKey(name, revision),
  }));
  const texts = await store.readValues(references.map(({ key }) => key));
  const values = new Map<string, unknown>();
  const damagedValues: DamagedValue[] = [];
  references.forEach(({ name, key }, index) => {
    const text = texts[index] ?? null;
    const value = parseNamedValue(name, text);
    if (value === undefined) damagedValues.push({ key, text });
    else values.set(name, value);
  });
  return { manifest, isManifestStored: true, values, damagedValues };
}

async function readContent(store: KeyValueStore): Promise<StorageContent | LoadFailure> {
  const [manifestText = null] = await store.readValues([MANIFEST_KEY]);
  if (manifestText === null) {
    const keys = await store.getAllKeys();
    if (keys.some(isDataKey)) return 'missingManifest';
    return {
      manifest: EMPTY_MANIFEST,
      isManifestStored: false,
      values: new Map(),
      damagedValues: [],
    };
  }

  const manifest = parseManifest(manifestText);
  if (manifest !== null) return readNamedValues(store, manifest);
  if (parseJson(manifestText, newerFormatSchema) !== undefined) return 'newerFormat';

  const rebuiltManifest = rebuildManifest(await store.getAllKeys());
  if (rebuiltManifest === null) return 'missingManifest';
  const content = await readNamedValues(store, rebuiltManifest);
  content.damagedValues.push({ key: MANIFEST_KEY, text: manifestText });
  return { ...content, isManifestStored: false };
}

/** Reads everything but the orders. It writes nothing and never rejects. */
export function readStorage(store: KeyValueStore): Promise<StorageContent | LoadFailure> {
  return readContent(store).catch(() => 'readFailed');
}

export async function readOrders(
  store: KeyValueStore,
  sequences: readonly number[],
): Promise<OrderBatch> {
  const texts = await store.readValues(sequences.map(buildOrderKey));
  const batch: OrderBatch = { orderBySequence: new Map(), damagedValues: [] };
  sequences.forEach((sequence, index) => {
    const text = texts[index] ?? null;
    const order = parseJson(text, compiledOrderSchema) ?? null;
    batch.orderBySequence.set(sequence, order);
    if (order === null) batch.damagedValues.push({ key: buildOrderKey(sequence), text });
  });
  return batch;
}
