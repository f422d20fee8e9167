import * as fc from 'fast-check';

import { resolveWording } from '@/domain/email/emailWording';
import { addToDestinationHistory, DEFAULT_SETTINGS } from '@/domain/settings/settings';
import { validateSenderForm, validateWordingForm } from '@/domain/settings/settingsForms';

const ENGLISH_WORDING = resolveWording(DEFAULT_SETTINGS, 'en');

function saveEnglishWording(changes) {
  const { value } = validateWordingForm({ ...ENGLISH_WORDING, ...changes }, 'en');
  return { ...DEFAULT_SETTINGS, ...value };
}

test('wording saved unchanged still follows the language', () => {
  expect(resolveWording(saveEnglishWording({}), 'ja').honorific).toBe('様');
});

test('an emptied honorific stays empty in both languages', () => {
  const settings = saveEnglishWording({ honorific: ' ' });

  expect(resolveWording(settings, 'en').honorific).toBe('');
  expect(resolveWording(settings, 'ja').honorific).toBe('');
});

test('a template of 501 characters is refused', () => {
  const { errors } = validateWordingForm({ ...ENGLISH_WORDING, closing: 'x'.repeat(501) }, 'en');

  expect(errors).toEqual({ closing: { kind: 'tooLong', maxLength: 500 } });
});

test('a sender name of 101 characters is refused', () => {
  const { errors } = validateSenderForm({ ...DEFAULT_SETTINGS, senderName: 'x'.repeat(101) });

  expect(errors).toEqual({ senderName: { kind: 'tooLong', maxLength: 100 } });
});

test('the destination history holds the 20 most recent distinct values, newest first', async () => {
  const destinationArbitrary = fc.integer({ min: 1, max: 40 }).map((index) => `Gate ${index}`);
  await fc.assert(
    fc.property(fc.array(destinationArbitrary, { size: 'medium' }), (destinations) => {
      const history = destinations.reduce(addToDestinationHistory, []);
      expect(history).toEqual([...new Set(destinations.toReversed())].slice(0, 20));
    }),
    { seed: 20 },
  );
});

test('an empty destination is not remembered', () => {
  expect(addToDestinationHistory(['Yard'], '')).toEqual(['Yard']);
});
