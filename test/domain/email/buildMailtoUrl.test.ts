import * as fc from 'fast-check';

import { buildMailtoUrl } from '@/domain/email/buildMailtoUrl';
import { buildOrderEmail } from '@/domain/email/buildOrderEmail';
import { buildPastOrder, CABLE, OUTLET, SENDER_SETTINGS } from '@/test/support/orderData';

const MESSAGE = { to: 'a@example.com', cc: [], subject: 'S', body: 'B' };
const PROPERTY_OPTIONS = { seed: 6068, numRuns: 500 };

const ORDER = buildPastOrder([
  [CABLE, 200],
  [OUTLET, 12],
]);

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.constantFrom(...'&=?#%+[] \n×,;@'),
    fc.string({ unit: 'grapheme', minLength: 1, maxLength: 1 }),
  ),
});

function decodeFields(url: string) {
  return Object.fromEntries(new URL(url).searchParams);
}

test('case 1: a note with reserved characters decodes to the previewed body', () => {
  const lines = [{ ...ORDER.lines[0], lineNote: 'L=3m & 5% #2' }, ORDER.lines[1]];
  const message = buildOrderEmail({ ...ORDER, lines }, SENDER_SETTINGS, 'en');

  expect(message.body).toContain('(L=3m & 5% #2)\n2. ');
  expect(decodeFields(buildMailtoUrl(message)).body).toBe(message.body.replaceAll('\n', '\r\n'));
});

test('case 2: a space and a plus sign in the site name are both percent-encoded', () => {
  const message = buildOrderEmail({ ...ORDER, siteName: 'Block A+B' }, SENDER_SETTINGS, 'en');

  expect(buildMailtoUrl(message)).toContain('subject=%5BOrder%5D%20Block%20A%2BB');
});

test('case 3: every field is encoded once, with the body last', () => {
  const url = buildMailtoUrl({
    to: 'a+b@example.com',
    cc: ['c@example.com', 'd@example.com'],
    subject: '[Order] A&B #2',
    body: '5% × 2\nL=3',
  });

  expect(url).toBe(
    'mailto:a%2Bb@example.com?cc=c@example.com,d@example.com&subject=%5BOrder%5D%20A%26B%20%232&body=5%25%20%C3%97%202%0D%0AL%3D3',
  );
});

test('an empty CC list leaves no field', () => {
  expect(buildMailtoUrl(MESSAGE)).toBe('mailto:a@example.com?subject=S&body=B');
});

test('each kind of line break is CRLF in the body and a space in the subject', () => {
  const text = 'a\nb\r\nc\rd';

  expect(decodeFields(buildMailtoUrl({ ...MESSAGE, subject: text, body: text }))).toEqual({
    subject: 'a b c d',
    body: 'a\r\nb\r\nc\r\nd',
  });
});

test('a lone surrogate is replaced and a pair is kept', () => {
  const url = buildMailtoUrl({ ...MESSAGE, body: '\uD842𠮷\uDFB7' });

  expect(decodeFields(url).body).toBe('\uFFFD𠮷\uFFFD');
});

test('the longest body is not truncated', () => {
  const body = '線'.repeat(250_000);

  expect(decodeFields(buildMailtoUrl({ ...MESSAGE, body })).body).toHaveLength(250_000);
});

test('any subject and body decode to themselves, and add no field', async () => {
  await fc.assert(
    fc.property(textArbitrary, textArbitrary, (subject, body) => {
      expect(decodeFields(buildMailtoUrl({ ...MESSAGE, subject, body }))).toEqual({
        subject: subject.replaceAll('\n', ' '),
        body: body.replaceAll('\n', '\r\n'),
      });
    }),
    PROPERTY_OPTIONS,
  );
});

test('a URL holds no character that makes iOS encode it again', async () => {
  await fc.assert(
    fc.property(fc.emailAddress(), textArbitrary, (address, text) => {
      const url = buildMailtoUrl({ to: address, cc: [address], subject: text, body: text });
      expect(url).toMatch(/^mailto:([\w.~!*'()@?&=,-]|%[\dA-F]{2})+$/);
    }),
    PROPERTY_OPTIONS,
  );
});
