import { MAX_LENGTH } from '@/constants/limits';
import { formatAddressList, parseRecipients } from '@/domain/email/addresses';
import {
  buildValidationResult,
  validateRequiredText,
  type ValidationResult,
} from '@/domain/text/fieldError';

export interface EmailMessage {
  to: string;
  cc: string[];
  subject: string;
  body: string;
}

export type EmailForm = Record<keyof EmailMessage, string>;

export function createEmailForm(message: EmailMessage): EmailForm {
  return { ...message, cc: formatAddressList(message.cc) };
}

export function validateEmailForm(
  form: EmailForm,
): ValidationResult<EmailMessage, keyof EmailForm> {
  const { to, cc, toError, ccError } = parseRecipients(form.to, form.cc);
  return buildValidationResult<EmailMessage, keyof EmailForm>(
    { to, cc, subject: form.subject.trim(), body: form.body.trim() },
    {
      to: toError,
      cc: ccError,
      subject: validateRequiredText(form.subject, MAX_LENGTH.subject),
      body: validateRequiredText(form.body, MAX_LENGTH.emailBody),
    },
  );
}
