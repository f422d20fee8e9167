import { MAX_LENGTH } from '@/constants/limits';
import type { Cart, CartHeader, CartLine } from '@/domain/cart/cart';
import type { Delivery } from '@/domain/cart/resolveDelivery';
import { isValidAddress } from '@/domain/email/addresses';
import {
  validateOptionalText,
  validateRequiredText,
  type FieldError,
  type FieldErrors,
} from '@/domain/text/fieldError';

const COMPOSE_REQUIREMENTS = [
  'lines',
  'lineNotes',
  'supplier',
  'siteName',
  'date',
  'destination',
  'note',
] as const;

export type ComposeRequirement = (typeof COMPOSE_REQUIREMENTS)[number];

export function validateLineNote(line: CartLine): FieldError | undefined {
  return validateOptionalText(line.lineNote, MAX_LENGTH.singleLine);
}

export function validateHeaderText(
  header: CartHeader,
  delivery: Delivery,
): FieldErrors<'siteName' | 'destination' | 'note'> {
  return {
    siteName: validateRequiredText(header.siteName, MAX_LENGTH.siteName),
    destination: delivery.isPickup
      ? undefined
      : validateRequiredText(delivery.destination, MAX_LENGTH.singleLine),
    note: validateOptionalText(header.note, MAX_LENGTH.note),
  };
}

/** Returns what keeps the order email from being created, in screen order. */
export function listUnmetRequirements(cart: Cart, delivery: Delivery): ComposeRequirement[] {
  const textErrors = validateHeaderText(cart.header, delivery);
  const isMet: Record<ComposeRequirement, boolean> = {
    lines: cart.lines.length > 0,
    lineNotes: !cart.lines.some(validateLineNote),
    supplier: delivery.supplier !== undefined && isValidAddress(delivery.supplier.email),
    siteName: !textErrors.siteName,
    date: !delivery.isDateInPast || cart.header.acceptedPastDate === delivery.date,
    destination: !textErrors.destination,
    note: !textErrors.note,
  };
  return COMPOSE_REQUIREMENTS.filter((requirement) => !isMet[requirement]);
}
