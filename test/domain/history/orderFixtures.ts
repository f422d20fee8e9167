import type { Order, OrderLine } from '@/domain/orders/order';

export function createLine(overrides: Partial<OrderLine> = {}): OrderLine {
  return {
    itemId: 'cable',
    name: 'VVF cable 3C',
    partNumber: 'VVF2.0-3C',
    maker: '',
    spec: '2.0mm 3-core',
    unit: 'm',
    qty: 100,
    lineNote: '',
    ...overrides,
  };
}

export function createOrder(overrides: Partial<Order> = {}): Order {
  return {
    id: 'order',
    createdAt: '2027-01-10T00:00:00.000Z',
    supplierId: 'supplier',
    supplierSnapshot: {
      company: 'Minato Denzai',
      branch: 'Shinagawa',
      contactName: 'Sato',
      email: 'order@example.com',
      cc: [],
    },
    siteName: 'Block A',
    deliveryDate: '2027-01-12',
    destination: 'North gate',
    note: '',
    lines: [createLine()],
    subject: '',
    body: '',
    status: 'sent',
    ...overrides,
  };
}
