import type { Language } from '@/constants/languages';
import { formatCuts } from '@/domain/cart/cuts';
import { parseLocalDate } from '@/domain/dates/localDate';
import type { EmailMessage } from '@/domain/email/emailMessage';
import { buildSalutation, buildSignature, resolveWording } from '@/domain/email/emailWording';
import type { Order, OrderContent, OrderLine } from '@/domain/orders/order';
import type { Settings } from '@/domain/settings/settings';
import { formatSupplierName } from '@/domain/suppliers/supplier';
import { joinText } from '@/domain/text/joinText';
import { translations } from '@/locales/translations';

const DETAIL_INDENT = '   ';

export function formatOrderLine(line: OrderLine, lineNumber: number, language: Language): string {
  const text = translations[language].email;
  // An unlisted item often has the same text as its name and its part number.
  const description = joinText([...new Set([line.name, line.partNumber]), line.spec], ' ');
  const note = line.lineNote && ` (${line.lineNote})`;
  return joinText(
    [
      `${lineNumber}. ${description} × ${text.formatQuantity(line.qty, line.unit)}${note}`,
      line.maker && text.formatMaker(line.maker),
      line.cuts && text.formatCuts(formatCuts(line.cuts)),
    ],
    `\n${DETAIL_INDENT}`,
  );
}

function buildDeliveryBlock(content: OrderContent, language: Language): string {
  const text = translations[language].email;
  const fulfillmentText = text.fulfillments[content.fulfillment ?? 'delivery'];
  return joinText(
    [
      text.formatSite(content.siteName),
      fulfillmentText.formatDate(
        text.formatLongDate(content.deliveryDate, parseLocalDate(content.deliveryDate)),
      ),
      content.timeOfDay && fulfillmentText.formatTime(text.timesOfDay[content.timeOfDay]),
      fulfillmentText.formatDestination(content.destination),
    ],
    '\n',
  );
}

export function buildOrderEmail(
  content: OrderContent,
  settings: Settings,
  language: Language,
): EmailMessage {
  const text = translations[language].email;
  const wording = resolveWording(settings, language);
  const { contactName, email, cc } = content.supplierSnapshot;
  const salutation = buildSalutation(contactName, wording.honorific, language);
  const paragraphs = [
    `${formatSupplierName(content.supplierSnapshot)}\n${salutation}`,
    wording.greeting,
    buildDeliveryBlock(content, language),
    [
      text.formatItemsHeading(content.lines.length),
      ...content.lines.map((line, index) => formatOrderLine(line, index + 1, language)),
    ].join('\n'),
    content.note,
    wording.closing,
    buildSignature(settings, language),
  ];
  const { formatSubject } = text.fulfillments[content.fulfillment ?? 'delivery'];
  return {
    to: email,
    cc,
    subject: formatSubject(content.siteName, content.deliveryDate),
    body: joinText(paragraphs, '\n\n'),
  };
}

export function buildResendEmail(order: Order, language: Language): EmailMessage {
  const { email, cc } = order.supplierSnapshot;
  const subject = translations[language].email.formatResendSubject(order.subject);
  return { to: email, cc, subject, body: order.body };
}
