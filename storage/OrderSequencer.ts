import type { Order } from '@/domain/orders/order';
import type { Manifest } from '@/storage/manifest';

export interface OrderLayout {
  /** Ascending. It includes the orders that are stored but not loaded yet. */
  sequences: readonly number[];
  orderBySequence: ReadonlyMap<number, Order>;
  nextSequence: number;
}

/**
 * Gives each order the sequence number of its key. A number is never given to a second order,
 * so writing an order cannot change what an earlier manifest references.
 */
export class OrderSequencer {
  private readonly sequenceByOrder = new WeakMap<Order, number>();
  private readonly unloadedSequences: Set<number>;
  private nextSequence: number;
  private cache: { orders: readonly Order[]; layout: OrderLayout } | null = null;

  constructor(manifest: Manifest) {
    this.unloadedSequences = new Set(manifest.orderSequences);
    this.nextSequence = manifest.nextSequence;
  }

  /** A null order is damaged, and its sequence is left out of the next layout. */
  registerLoadedOrders(orderBySequence: ReadonlyMap<number, Order | null>): void {
    for (const [sequence, order] of orderBySequence) {
      this.unloadedSequences.delete(sequence);
      if (order !== null) this.sequenceByOrder.set(order, sequence);
    }
    this.cache = null;
  }

  /** `orders` is newest first. */
  getLayout(orders: readonly Order[]): OrderLayout {
    if (this.cache?.orders !== orders) this.cache = { orders, layout: this.buildLayout(orders) };
    return this.cache.layout;
  }

  /** An order keeps its sequence, also after Undo, unless that would change its index on load. */
  private buildLayout(orders: readonly Order[]): OrderLayout {
    const orderBySequence = new Map<number, Order>();
    let previousSequence = -1;
    for (const order of [...orders].reverse()) {
      let sequence = this.sequenceByOrder.get(order);
      if (sequence === undefined || sequence <= previousSequence) {
        sequence = this.nextSequence++;
        this.sequenceByOrder.set(order, sequence);
      }
      orderBySequence.set(sequence, order);
      previousSequence = sequence;
    }
    return {
      sequences: [...this.unloadedSequences, ...orderBySequence.keys()],
      orderBySequence,
      nextSequence: this.nextSequence,
    };
  }
}
