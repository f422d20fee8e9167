import { MAX_COUNT, MAX_LENGTH } from '@/constants/limits';
import type { FieldError } from '@/domain/text/fieldError';

const ADDRESS_SEPARATORS = /[,;、\s]+/;
// The local part may hold consecutive or trailing dots, as older Japanese carrier addresses do.
const ADDRESS_PATTERN =
  /^(?!\.)[\w!#$%&'*+/=?^`{|}~.-]+@([a-z\d]+(-+[a-z\d]+)*\.)+[a-z][a-z\d-]+$/i;

export function isValidAddress(address: string): boolean {
  return address.length <= MAX_LENGTH.address && ADDRESS_PATTERN.test(address);
}

/** Splits pasted text into distinct half-width addresses, valid or not. */
function splitAddresses(text: string): string[] {
  const parts = text.normalize('NFKC').split(ADDRESS_SEPARATORS);
  return [...new Set(parts)].filter((part) => part !== '');
}

function validateAddresses(addresses: string[], maxCount: number): FieldError | undefined {
  const address = addresses.find((candidate) => !isValidAddress(candidate));
  if (address !== undefined) {
    return address.length > MAX_LENGTH.address
      ? { kind: 'tooLong', maxLength: MAX_LENGTH.address }
      : { kind: 'invalidAddress', address };
  }
  return addresses.length > maxCount ? { kind: 'tooManyAddresses', maxCount } : undefined;
}

interface ParsedRecipients {
  to: string;
  cc: string[];
  toError: FieldError | undefined;
  ccError: FieldError | undefined;
}

export function parseRecipients(toText: string, ccText: string): ParsedRecipients {
  const toAddresses = splitAddresses(toText);
  const cc = splitAddresses(ccText);
  return {
    to: toAddresses[0] ?? '',
    cc,
    toError: toAddresses.length === 0 ? { kind: 'required' } : validateAddresses(toAddresses, 1),
    ccError: validateAddresses(cc, MAX_COUNT.ccAddresses),
  };
}

export function formatAddressList(addresses: readonly string[]): string {
  return addresses.join(', ');
}
