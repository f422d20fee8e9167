import * as fc from 'fast-check';

import { isValidAddress, parseRecipients } from '@/domain/email/addresses';
import { buildList } from '@/test/durability/builders';

const buildAddresses = (count: number) => buildList(count, (index) => `user${index}@example.com`);

test.each([
  'a+b@example.com',
  "o'neil@mail.example.co.jp",
  'ORDER_1@EXAMPLE-DENZAI.COM',
  'old..carrier.@example.ne.jp',
  'a@xn--r8jz45g.xn--zckzah',
])('%s is valid', (address) => {
  expect(isValidAddress(address)).toBe(true);
});

test.each([
  'sato',
  'sato@',
  '@example.com',
  'sato@example',
  'sato@@example.com',
  'sato@example..com',
  'sato@example.com.',
  'sato@-example.com',
  '.sato@example.com',
  '佐藤@example.com',
  'sato@example.com?bcc=other@example.com',
])('%s is invalid', (address) => {
  expect(isValidAddress(address)).toBe(false);
});

test('full-width characters and outer spaces are normalized', () => {
  expect(parseRecipients('　ｓａｔｏ＠ｅｘａｍｐｌｅ．ｃｏｍ\n', '').to).toBe('sato@example.com');
});

test('a second recipient is refused instead of dropped', () => {
  const { toError } = parseRecipients('a@example.com, b@example.com', '');

  expect(toError).toEqual({ kind: 'tooManyAddresses', maxCount: 1 });
});

test('the first invalid CC address is named', () => {
  const { ccError } = parseRecipients('a@example.com', 'b@example.com c@example d');

  expect(ccError).toEqual({ kind: 'invalidAddress', address: 'c@example' });
});

test('a repeated CC address is kept once', () => {
  expect(parseRecipients('', 'b@example.com, b@example.com').cc).toEqual(['b@example.com']);
});

test('CC address 11 is refused', () => {
  const { ccError } = parseRecipients('', buildAddresses(11).join(','));

  expect(ccError).toEqual({ kind: 'tooManyAddresses', maxCount: 10 });
});

test('an address of 255 characters is refused', () => {
  const { toError } = parseRecipients('@example.com'.padStart(255, 'a'), '');

  expect(toError).toEqual({ kind: 'tooLong', maxLength: 254 });
});

test('up to 10 addresses are read with any mix of separators', async () => {
  const separatorArbitrary = fc.string({
    unit: fc.constantFrom(...',;、，；､ 　\n\t'),
    minLength: 1,
  });
  await fc.assert(
    fc.property(fc.array(separatorArbitrary, { maxLength: 10 }), (separators) => {
      const addresses = buildAddresses(separators.length);
      const text = addresses.map((address, index) => address + separators[index]).join('');
      expect(parseRecipients('', text)).toMatchObject({ cc: addresses, ccError: undefined });
    }),
    { seed: 254 },
  );
});
