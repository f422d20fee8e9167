import type { Language } from '@/constants/languages';
import type { Settings } from '@/domain/settings/settings';
import { joinText } from '@/domain/text/joinText';
import { translations } from '@/locales/translations';

export type EmailWording = Record<'greeting' | 'closing' | 'honorific', string>;

const COMMON_HONORIFIC_SUFFIX = /(様|さま|さん|殿|御中|[- ]san|[- ]sama)$/i;

export function resolveWording(settings: Settings, language: Language): EmailWording {
  const { defaultWording } = translations[language].email;
  return {
    greeting: settings.greetingTemplate ?? defaultWording.greeting,
    closing: settings.closingTemplate ?? defaultWording.closing,
    honorific: settings.honorific ?? defaultWording.honorific,
  };
}

/** A Latin honorific must be a word of its own: "Hassan" does not end with the honorific "san". */
function endsWithHonorific(contactName: string, honorific: string): boolean {
  return contactName.endsWith(/^[a-z]/i.test(honorific) ? ` ${honorific}` : honorific);
}

function appendHonorific(contactName: string, honorific: string): string {
  if (endsWithHonorific(contactName, honorific) || COMMON_HONORIFIC_SUFFIX.test(contactName)) {
    return contactName;
  }
  return honorific.startsWith('-') ? contactName + honorific : `${contactName} ${honorific}`;
}

export function buildSalutation(
  contactName: string,
  honorific: string,
  language: Language,
): string {
  const text = translations[language].email;
  return contactName === ''
    ? text.teamSalutation
    : text.formatSalutation(appendHonorific(contactName, honorific));
}

export function buildSignature(settings: Settings, language: Language): string {
  const { senderName, senderCompany, senderPhone } = settings;
  const phoneLine = senderPhone && translations[language].email.formatPhone(senderPhone);
  return joinText([senderName, senderCompany, phoneLine], '\n');
}

/** Ends a body that the user has edited with `newSignature` instead of `oldSignature`. */
export function replaceSignature(body: string, oldSignature: string, newSignature: string): string {
  const unsignedBody = body.endsWith(oldSignature)
    ? body.slice(0, body.length - oldSignature.length)
    : body;
  return joinText([unsignedBody, newSignature], '\n\n');
}
