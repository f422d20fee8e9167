import type { CartHeader } from '@/domain/cart/cart';
import { addDays } from '@/domain/dates/localDate';
import type { Supplier } from '@/domain/suppliers/supplier';

/** The cart header with its defaults applied. */
export interface Delivery {
  supplier: Supplier | undefined;
  /** The header names a supplier that no longer exists. There is no fallback to another. */
  isSupplierDeleted: boolean;
  date: string;
  isDateInPast: boolean;
  isPickup: boolean;
  destination: string;
}

function getChosenSupplierId(header: CartHeader): string | undefined {
  return header.supplierId ?? header.prefill?.supplierId;
}

export function resolveSupplier(
  header: CartHeader,
  suppliers: readonly Supplier[],
): Supplier | undefined {
  const supplierId = getChosenSupplierId(header);
  return suppliers.find((supplier) =>
    supplierId === undefined ? supplier.isDefault : supplier.id === supplierId,
  );
}

export function resolveDelivery(
  header: CartHeader,
  suppliers: readonly Supplier[],
  defaultDestination: string,
  today: string,
): Delivery {
  const supplier = resolveSupplier(header, suppliers);
  const date = header.deliveryDate ?? addDays(today, 1);
  return {
    supplier,
    isSupplierDeleted: !supplier && getChosenSupplierId(header) !== undefined,
    date,
    isDateInPast: date < today,
    isPickup: header.fulfillment === 'pickup',
    destination: header.destination ?? (header.prefill?.destination || defaultDestination),
  };
}
