import type { EmailMessage } from '@/domain/email/emailMessage';

const LINE_BREAK = /\r\n|\r|\n/g;
const SURROGATE_PAIR_OR_LONE_SURROGATE = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** `encodeURIComponent` throws on a lone surrogate, so each becomes U+FFFD first. */
function encodeValue(value: string): string {
  return encodeURIComponent(
    value.replace(SURROGATE_PAIR_OR_LONE_SURROGATE, (match) =>
      match.length === 2 ? match : '\uFFFD',
    ),
  );
}

function encodeAddress(address: string): string {
  return address.split('@').map(encodeValue).join('@');
}

/** Builds an RFC 6068 URL. `body` goes last, so a mail app that cuts it keeps the other fields. */
export function buildMailtoUrl({ to, cc, subject, body }: EmailMessage): string {
  const fields = [
    ...(cc.length > 0 ? [`cc=${cc.map(encodeAddress).join(',')}`] : []),
    `subject=${encodeValue(subject.replace(LINE_BREAK, ' '))}`,
    `body=${encodeValue(body.replace(LINE_BREAK, '\r\n'))}`,
  ];
  return `mailto:${encodeAddress(to)}?${fields.join('&')}`;
}
