import type { Order } from '@/domain/orders/order';
import type { UserData } from '@/domain/userData';
import { openStore } from '@/redux/openStore';
import type { Persistence } from '@/redux/persistence';
import { setPendingOrder } from '@/redux/slices/pendingOrderSlice';
import type { AppDispatch, AppStore, RootState } from '@/redux/store';
import {
  exportBackup,
  importBackup,
  pickBackup,
  type BackupPickResult,
} from '@/redux/thunks/backupThunks';
import { confirmPendingOrder } from '@/redux/thunks/orderThunks';
import type { Services, SharedFile } from '@/services/types';
import type { ProgressListener } from '@/storage/batches';
import type { StoredState } from '@/storage/namedValues';
import { FakeKeyValueStore } from '@/test/fakes/FakeKeyValueStore';
import { createFakeServices } from '@/test/fakes/fakeServices';

export function ignoreProgress(): void {}

/** The real store, thunks and persistence on a `FakeKeyValueStore`, with no screens. */
export class TestApp {
  readonly dispatch: AppDispatch;
  readonly persistence: Persistence;

  private constructor(
    readonly store: AppStore,
    readonly services: Services,
    readonly storage: FakeKeyValueStore,
  ) {
    this.dispatch = store.dispatch;
    this.persistence = store.dispatch((_dispatch, _getState, extra) => extra.persistence);
  }

  /** Resolves as `openStore` does, before the orders load. */
  static async open(storage: FakeKeyValueStore): Promise<TestApp> {
    const services = createFakeServices(storage);
    const result = await openStore(services);
    if (result.status !== 'opened') throw new Error(`openStore returned ${result.status}`);
    return new TestApp(result.store, services, storage);
  }

  /** Resolves when the orders are loaded and no write is in flight. */
  static async launch(storage = new FakeKeyValueStore()): Promise<TestApp> {
    const app = await TestApp.open(storage);
    await app.persistence.waitForOrders();
    await app.waitForWrites();
    return app;
  }

  /** Launches on a store that already holds `data` and has recorded no read or change. */
  static async launchWith(data: UserData): Promise<TestApp> {
    const app = await TestApp.launch();
    await app.dispatch(importBackup(data, ignoreProgress));
    return app.restart();
  }

  get state(): RootState {
    return this.store.getState();
  }

  get userData(): UserData {
    const { settings, suppliers, usage, cart, items, orders } = this.state;
    return { settings, suppliers, usage, cart, items, orders };
  }

  get storedState(): StoredState {
    return { ...this.userData, pendingOrder: this.state.pendingOrder };
  }

  /** Launches a second app on what a kill at this moment leaves. */
  restart(): Promise<TestApp> {
    return TestApp.launch(this.storage.clone());
  }

  /** Unlike `flush`, this starts no write. The fake store runs entirely in microtasks. */
  waitForWrites(): Promise<void> {
    return new Promise((resolve) => setImmediate(resolve));
  }

  confirmOrder(order: Order): void {
    this.dispatch(setPendingOrder(order));
    this.dispatch(confirmPendingOrder());
  }

  async exportFile(): Promise<SharedFile> {
    const sharedFiles: SharedFile[] = [];
    this.services.fileSharer.share = async (file) => void sharedFiles.push(file);
    const result = await this.dispatch(exportBackup());
    if (!sharedFiles[0]) throw new Error(`exportBackup returned ${result}`);
    return sharedFiles[0];
  }

  pickFile(
    content: string | Uint8Array,
    onProgress: ProgressListener = ignoreProgress,
  ): Promise<BackupPickResult> {
    const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
    // The picker passes no MIME type on, and the name has no extension.
    const file = { name: 'download', byteCount: bytes.length, readBytes: async () => bytes };
    this.services.filePicker.pick = async () => file;
    return this.dispatch(pickBackup(onProgress));
  }

  async importFile(content: string | Uint8Array): Promise<void> {
    const result = await this.pickFile(content);
    if (result.status !== 'valid') throw new Error(`pickBackup returned ${JSON.stringify(result)}`);
    await this.dispatch(importBackup(result.data, ignoreProgress));
  }
}
