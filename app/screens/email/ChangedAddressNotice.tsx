import type { ReactElement } from 'react';

import { Notice } from '@/components/Notice';
import type { Order } from '@/domain/orders/order';
import { useAppSelector } from '@/hooks/useAppStore';
import { useText } from '@/hooks/useLanguage';

interface ChangedAddressNoticeProps {
  order: Order;
  recipient: string;
  onUseAddress(address: string): void;
}

/** A bounced address is a common reason to resend, so the supplier's current one is offered. */
export function ChangedAddressNotice({
  order,
  recipient,
  onUseAddress,
}: ChangedAddressNoticeProps): ReactElement | null {
  const { preview: text } = useText();
  const address = useAppSelector(
    (state) => state.suppliers.find(({ id }) => id === order.supplierId)?.email,
  );
  if (address === undefined || address === recipient) return null;
  return (
    <Notice
      message={text.formatChangedAddress(address)}
      action={{ label: text.useAddress, onPress: () => onUseAddress(address) }}
    />
  );
}
