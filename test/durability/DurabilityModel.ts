import { isDeepStrictEqual } from 'node:util';

import type { Order } from '@/domain/orders/order';
import type { UserData } from '@/domain/userData';
import { replaceUserData } from '@/redux/actions';
import type { StoredState } from '@/storage/namedValues';
import { buildUserData } from '@/test/durability/builders';
import { TestApp } from '@/test/durability/TestApp';

function mapOrderCounts({ usage }: UserData): Map<string, number> {
  return new Map(usage.map((stat) => [stat.itemId, stat.orderCount]));
}

/**
 * Tracks the states that a restart may find. It keeps the orders and their counts itself, because
 * the app's state lacks the orders that are still loading.
 */
export class DurabilityModel {
  orders: Order[];
  orderCountByItemId: Map<string, number>;
  /** The last state that was reported as saved, and every later one. */
  private allowedStates: StoredState[];
  private nextOrderIndex = 100;

  private constructor(public app: TestApp) {
    this.orders = app.state.orders;
    this.orderCountByItemId = mapOrderCounts(app.state);
    this.allowedStates = [app.storedState];
  }

  static async create(): Promise<DurabilityModel> {
    return new DurabilityModel(await TestApp.launchWith(buildUserData()));
  }

  takeOrderIndex(): number {
    return this.nextOrderIndex++;
  }

  addOrder(order: Order): void {
    this.orders = [order, ...this.orders];
    for (const { itemId } of order.lines) {
      this.orderCountByItemId.set(itemId, (this.orderCountByItemId.get(itemId) ?? 0) + 1);
    }
  }

  /** Dispatches what the `importBackup` thunk does, and leaves its commit in flight. */
  async importBackup(data: UserData): Promise<void> {
    await this.app.persistence.waitForOrders();
    this.resetTo(data);
    this.app.dispatch(replaceUserData(data));
  }

  recordState(): void {
    expect(mapOrderCounts(this.app.state)).toEqual(this.orderCountByItemId);
    this.allowedStates.push({ ...this.app.storedState, orders: this.orders });
  }

  async flush(): Promise<void> {
    if (await this.app.persistence.flush()) this.allowedStates = [];
  }

  /** With no write in flight, the absence of the "Not saved" banner reports the state as saved. */
  async waitForWrites(): Promise<void> {
    await this.app.waitForWrites();
    if (!this.app.state.storageStatus.hasWriteFailure)
      this.allowedStates.splice(0, this.allowedStates.length - 1);
  }

  /** The next command runs before the orders of the restarted app load. */
  async killAndRestart(): Promise<void> {
    const storage = this.app.storage.clone();
    const { storedState, state } = await TestApp.launch(storage.clone());
    if (!this.allowedStates.some((allowed) => isDeepStrictEqual(allowed, storedState))) {
      expect(storedState).toStrictEqual(this.allowedStates.at(-1));
    }
    expect(state.storageStatus.damagedKeys).toEqual([]);

    this.app = await TestApp.open(storage);
    this.resetTo(storedState);
    this.allowedStates = [storedState];
  }

  private resetTo(data: UserData): void {
    this.orders = data.orders;
    this.orderCountByItemId = mapOrderCounts(data);
  }
}
