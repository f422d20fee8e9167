import type { email as englishEmail } from '@/locales/en/email';
import { dates } from '@/locales/ja/dates';
import { units } from '@/locales/ja/units';

export const email: typeof englishEmail = {
  defaultWording: {
    greeting: 'いつもお世話になっております。下記のとおり手配をお願いいたします。',
    closing: '以上、よろしくお願いいたします。',
    honorific: '様',
  },
  teamSalutation: 'ご担当者様',
  formatSalutation: (name) => name,
  formatSite: (siteName) => `現場名: ${siteName}`,
  formatLongDate: (_localDate, date) => dates.formatFullDate(date),
  fulfillments: {
    delivery: {
      formatSubject: (siteName, date) => `【注文】${siteName} / 納品 ${date}`,
      formatDate: (date) => `納品日: ${date}`,
      formatTime: (time) => `納品時間: ${time}`,
      formatDestination: (destination) => `納品先: ${destination}`,
    },
    pickup: {
      formatSubject: (siteName, date) => `【注文】${siteName} / 引取 ${date}`,
      formatDate: (date) => `引取日: ${date}`,
      formatTime: (time) => `引取時間: ${time}`,
      formatDestination: () => '店頭へ引き取りに伺います。',
    },
  },
  timesOfDay: { firstThing: '朝一番', morning: '午前中', afternoon: '午後', asap: '至急' },
  formatItemsHeading: (count) => `注文品（${count}件）:`,
  formatQuantity: (quantity, unit) => `${quantity}${units.names[unit]}`,
  formatMaker: (maker) => `メーカー: ${maker}`,
  formatCuts: (cuts) => `切断: ${cuts}`,
  formatPhone: (phone) => `TEL: ${phone}`,
  formatResendSubject: (subject) => `【再送】${subject}`,
};
