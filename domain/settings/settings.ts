import { z } from 'zod';

import { LANGUAGES } from '@/constants/languages';
import { MAX_COUNT } from '@/constants/limits';
import { noteSchema, singleLineSchema, timestampSchema } from '@/domain/fieldSchemas';

/** A null template or honorific follows the email's language. */
export const settingsSchema = z.object({
  senderName: singleLineSchema,
  senderCompany: singleLineSchema,
  senderPhone: singleLineSchema,
  defaultDestination: singleLineSchema,
  greetingTemplate: noteSchema.nullable(),
  closingTemplate: noteSchema.nullable(),
  honorific: singleLineSchema.nullable(),
  destinationHistory: z.array(singleLineSchema).max(MAX_COUNT.destinationHistory),
  /** Null follows the phone. */
  appLanguage: z.enum(LANGUAGES).nullable(),
  /** Null follows the app. */
  emailLanguage: z.enum(LANGUAGES).nullable(),
  lastExportStartedAt: timestampSchema.nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  senderName: '',
  senderCompany: '',
  senderPhone: '',
  defaultDestination: '',
  greetingTemplate: null,
  closingTemplate: null,
  honorific: null,
  destinationHistory: [],
  appLanguage: null,
  emailLanguage: null,
  lastExportStartedAt: null,
};

/** Moves `destination` to the front of `history`, keeping the most recent values only. */
export function addToDestinationHistory(history: readonly string[], destination: string): string[] {
  const values = destination === '' ? history : [destination, ...history];
  return [...new Set(values)].slice(0, MAX_COUNT.destinationHistory);
}
