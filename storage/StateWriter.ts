import type { KeyValueStore } from '@/services/types';
import { splitIntoBatches, type ProgressListener } from '@/storage/batches';
import {
  buildOrderKey,
  buildQuarantineKey,
  buildValueKey,
  isDataKey,
  MANIFEST_KEY,
} from '@/storage/keys';
import { listReferencedKeys, serializeManifest, type Manifest } from '@/storage/manifest';
import { splitIntoNamedValues, type NamedValues, type StoredState } from '@/storage/namedValues';
import { OrderSequencer, type OrderLayout } from '@/storage/OrderSequencer';
import type { DamagedValue, OrderBatch, StorageContent } from '@/storage/readStorage';

const WRITE_BATCH_SIZE = 50;

/** Compares by reference, and arrays by the references of their elements. */
function isSameValue(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  return (
    Array.isArray(first) &&
    Array.isArray(second) &&
    first.length === second.length &&
    first.every((element, index) => element === second[index])
  );
}

/** Brings the key-value store up to date with a state. Calls to `save` must not overlap. */
export class StateWriter {
  private readonly store: KeyValueStore;
  private readonly sequencer: OrderSequencer;
  /** The manifest of the last successful commit, or of the load. */
  private manifest: Manifest;
  /** Manifests whose write reported failure since then. Any of them may be the stored one. */
  private unconfirmedManifests: Manifest[] = [];
  /** The values known to be stored under the keys of `manifest`. */
  private storedValues: Map<string, unknown>;
  private damagedValues: DamagedValue[];
  private lastRevision: number;
  private isManifestStored: boolean;
  private hasFailedWrite = false;

  constructor(store: KeyValueStore, content: StorageContent) {
    const { manifest, isManifestStored, values, damagedValues } = content;
    this.store = store;
    this.sequencer = new OrderSequencer(manifest);
    this.manifest = manifest;
    this.storedValues = new Map(values);
    this.damagedValues = [...damagedValues];
    this.lastRevision = manifest.revision;
    this.isManifestStored = isManifestStored;
  }

  /** The next `save` must receive a state that holds the orders of `batch`, or deletes them. */
  registerLoadedOrders(batch: OrderBatch): void {
    this.sequencer.registerLoadedOrders(batch.orderBySequence);
    this.damagedValues.push(...batch.damagedValues);
  }

  /** Rejects when a write fails. The store then holds `state` or an earlier state, never a mix. */
  async save(state: StoredState, onProgress: ProgressListener): Promise<void> {
    const values = splitIntoNamedValues(state);
    const layout = this.sequencer.getLayout(state.orders);
    const changedValues = new Map(
      [...values].filter(([name, value]) => !isSameValue(value, this.storedValues.get(name))),
    );
    try {
      if (changedValues.size > 1 || this.isManifestOutdated(values, layout)) {
        await this.commit(values, changedValues, layout, onProgress);
      } else {
        await this.overwrite(changedValues);
      }
    } catch (error) {
      this.hasFailedWrite = true;
      throw error;
    }
    this.hasFailedWrite = false;
    // Adopting the new references lets the next call skip the comparison of elements.
    this.storedValues = new Map(values);
    this.manifest = { ...this.manifest, orderSequences: layout.sequences };
  }

  private isManifestOutdated(values: NamedValues, layout: OrderLayout): boolean {
    const { revisionByName, orderSequences } = this.manifest;
    return (
      this.hasFailedWrite ||
      this.damagedValues.length > 0 ||
      values.size !== revisionByName.size ||
      [...values.keys()].some((name) => !revisionByName.has(name)) ||
      !isSameValue(layout.sequences, orderSequences)
    );
  }

  /** `changedValues` has at most one entry, and a write of one key is atomic. */
  private async overwrite(changedValues: NamedValues): Promise<void> {
    for (const [name, revision] of this.manifest.revisionByName) {
      if (!changedValues.has(name)) continue;
      // A write that reports failure may have been applied, so the stored value becomes unknown.
      this.storedValues.delete(name);
      const text = JSON.stringify(changedValues.get(name));
      await this.store.writeValues([[buildValueKey(name, revision), text]]);
    }
  }

  private async commit(
    values: NamedValues,
    changedValues: NamedValues,
    layout: OrderLayout,
    onProgress: ProgressListener,
  ): Promise<void> {
    const revision = ++this.lastRevision;
    const revisionByName = new Map<string, number>();
    for (const name of values.keys()) {
      const storedRevision = this.manifest.revisionByName.get(name) ?? revision;
      revisionByName.set(name, changedValues.has(name) ? revision : storedRevision);
    }
    const { sequences: orderSequences, nextSequence } = layout;
    const manifest = { revision, revisionByName, orderSequences, nextSequence };
    const newValues = this.listNewValues(changedValues, revision, layout);
    // Orders may load, and add damaged values, while this commit is in flight.
    const damagedValues = [...this.damagedValues];

    try {
      await this.quarantineValues(damagedValues);
      await this.ensureManifestIsStored();
      await this.writeInBatches(newValues, onProgress);
      await this.writeManifest(manifest);
      this.damagedValues.splice(0, damagedValues.length);
    } finally {
      await this.removeUnreferencedKeys();
    }
  }

  private listNewValues(
    changedValues: NamedValues,
    revision: number,
    layout: OrderLayout,
  ): [key: string, value: unknown][] {
    const newValues: [string, unknown][] = [];
    changedValues.forEach((value, name) => newValues.push([buildValueKey(name, revision), value]));
    const storedSequences = new Set(this.manifest.orderSequences);
    layout.orderBySequence.forEach((order, sequence) => {
      if (!storedSequences.has(sequence)) newValues.push([buildOrderKey(sequence), order]);
    });
    return newValues;
  }

  /** A kill that left new keys beside a missing or damaged manifest would block every launch. */
  private async ensureManifestIsStored(): Promise<void> {
    if (this.isManifestStored) return;
    await this.store.writeValues([[MANIFEST_KEY, serializeManifest(this.manifest)]]);
    this.isManifestStored = true;
  }

  private async quarantineValues(damagedValues: readonly DamagedValue[]): Promise<void> {
    for (const { key, text } of damagedValues) {
      if (text !== null) await this.store.writeValues([[buildQuarantineKey(key), text]]);
    }
  }

  private async writeInBatches(
    newValues: readonly [key: string, value: unknown][],
    onProgress: ProgressListener,
  ): Promise<void> {
    const batches = splitIntoBatches(newValues, WRITE_BATCH_SIZE);
    for (const [index, batch] of batches.entries()) {
      await this.store.writeValues(batch.map(([key, value]) => [key, JSON.stringify(value)]));
      onProgress((index + 1) / batches.length);
    }
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    this.unconfirmedManifests.push(manifest);
    await this.store.writeValues([[MANIFEST_KEY, serializeManifest(manifest)]]);
    this.manifest = manifest;
    this.unconfirmedManifests = [];
  }

  /** Runs after a failed commit too, so that retries do not use up the remaining disk space. */
  private async removeUnreferencedKeys(): Promise<void> {
    try {
      const storedKeys = await this.store.getAllKeys();
      const manifests = [this.manifest, ...this.unconfirmedManifests];
      const referencedKeys = new Set(manifests.flatMap(listReferencedKeys));
      const keys = storedKeys.filter((key) => !referencedKeys.has(key) && isDataKey(key));
      if (keys.length > 0) await this.store.removeValues(keys);
    } catch {
      // An unreferenced key is never read, and the next commit removes it.
    }
  }
}
