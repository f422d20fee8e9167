import { z } from 'zod';

import { parseJson } from '@/storage/json';
import { buildOrderKey, buildValueKey, parseOrderKey, parseValueKey } from '@/storage/keys';

export const FORMAT_VERSION = 1;

/** Bounds the memory that a damaged sequence range can claim. */
const MAX_SEQUENCE_RANGE = 10_000_000;

/** Lists the keys that make up the stored state. Writing it is the commit point. */
export interface Manifest {
  revision: number;
  revisionByName: ReadonlyMap<string, number>;
  /** Ascending, so the oldest order is first. */
  orderSequences: readonly number[];
  nextSequence: number;
}

export const EMPTY_MANIFEST: Manifest = {
  revision: 0,
  revisionByName: new Map(),
  orderSequences: [],
  nextSequence: 0,
};

const counterSchema = z.int().min(0);

const storedManifestSchema = z.object({
  formatVersion: z.literal(FORMAT_VERSION),
  revision: counterSchema,
  values: z.record(z.string(), counterSchema),
  orders: z
    .object({ start: counterSchema, end: counterSchema, deleted: z.array(counterSchema) })
    .refine(({ start, end }) => start <= end && end - start <= MAX_SEQUENCE_RANGE),
});

/** Matches a manifest or a backup that a later version of the app wrote. */
export const newerFormatSchema = z.object({ formatVersion: z.int().gt(FORMAT_VERSION) });

/** Returns the integers from `start` up to, but not including, `end` that are not in `excluded`. */
function listRangeExcept(start: number, end: number, excluded: readonly number[]): number[] {
  const excludedSet = new Set(excluded);
  const range = Array.from({ length: end - start }, (_, index) => start + index);
  return range.filter((sequence) => !excludedSet.has(sequence));
}

export function serializeManifest(manifest: Manifest): string {
  const end = manifest.nextSequence;
  const start = manifest.orderSequences[0] ?? end;
  const storedManifest: z.infer<typeof storedManifestSchema> = {
    formatVersion: FORMAT_VERSION,
    revision: manifest.revision,
    values: Object.fromEntries(manifest.revisionByName),
    orders: { start, end, deleted: listRangeExcept(start, end, manifest.orderSequences) },
  };
  return JSON.stringify(storedManifest);
}

export function parseManifest(text: string): Manifest | null {
  const storedManifest = parseJson(text, storedManifestSchema);
  if (storedManifest === undefined) return null;
  const { revision, values, orders } = storedManifest;
  return {
    revision,
    revisionByName: new Map(Object.entries(values)),
    orderSequences: listRangeExcept(orders.start, orders.end, orders.deleted),
    nextSequence: orders.end,
  };
}

/**
 * Derives the manifest from the stored keys, which a completed commit leaves exactly as referenced.
 * Returns null when a name has two revisions: that commit was interrupted, and either may be current.
 */
export function rebuildManifest(keys: readonly string[]): Manifest | null {
  const revisions = keys.map(parseValueKey).filter((entry) => entry !== null);
  const revisionByName = new Map(revisions);
  if (revisionByName.size < revisions.length) return null;
  const orderSequences = keys
    .map(parseOrderKey)
    .filter((sequence) => sequence !== null)
    .sort((first, second) => first - second);
  return {
    revision: Math.max(0, ...revisionByName.values()),
    revisionByName,
    orderSequences,
    nextSequence: (orderSequences.at(-1) ?? -1) + 1,
  };
}

export function listReferencedKeys(manifest: Manifest): string[] {
  return [
    ...[...manifest.revisionByName].map(([name, revision]) => buildValueKey(name, revision)),
    ...manifest.orderSequences.map(buildOrderKey),
  ];
}
