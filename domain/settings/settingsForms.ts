import type { Language } from '@/constants/languages';
import { MAX_LENGTH } from '@/constants/limits';
import type { EmailWording } from '@/domain/email/emailWording';
import type { Settings } from '@/domain/settings/settings';
import {
  buildValidationResult,
  validateOptionalText,
  type ValidationResult,
} from '@/domain/text/fieldError';
import { translations } from '@/locales/translations';

export type SenderForm = Pick<
  Settings,
  'senderName' | 'senderCompany' | 'senderPhone' | 'defaultDestination'
>;
type WordingSettings = Pick<Settings, 'greetingTemplate' | 'closingTemplate' | 'honorific'>;

export function validateSenderForm(
  form: SenderForm,
): ValidationResult<SenderForm, keyof SenderForm> {
  return buildValidationResult<SenderForm, keyof SenderForm>(
    {
      senderName: form.senderName.trim(),
      senderCompany: form.senderCompany.trim(),
      senderPhone: form.senderPhone.trim(),
      defaultDestination: form.defaultDestination.trim(),
    },
    {
      senderName: validateOptionalText(form.senderName, MAX_LENGTH.singleLine),
      senderCompany: validateOptionalText(form.senderCompany, MAX_LENGTH.singleLine),
      senderPhone: validateOptionalText(form.senderPhone, MAX_LENGTH.singleLine),
      defaultDestination: validateOptionalText(form.defaultDestination, MAX_LENGTH.singleLine),
    },
  );
}

/** Text equal to the default of `language` is stored as null, so that it follows the language. */
export function validateWordingForm(
  form: EmailWording,
  language: Language,
): ValidationResult<WordingSettings, keyof EmailWording> {
  function getOverride(field: keyof EmailWording): string | null {
    const value = form[field].trim();
    return value === translations[language].email.defaultWording[field] ? null : value;
  }
  return buildValidationResult<WordingSettings, keyof EmailWording>(
    {
      greetingTemplate: getOverride('greeting'),
      closingTemplate: getOverride('closing'),
      honorific: getOverride('honorific'),
    },
    {
      greeting: validateOptionalText(form.greeting, MAX_LENGTH.note),
      closing: validateOptionalText(form.closing, MAX_LENGTH.note),
      honorific: validateOptionalText(form.honorific, MAX_LENGTH.singleLine),
    },
  );
}
