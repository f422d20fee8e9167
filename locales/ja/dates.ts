import type { dates as englishDates } from '@/locales/en/dates';

function formatWeekday(date: Date): string {
  return '日月火水木金土'.charAt(date.getDay());
}

function formatShortDate(date: Date): string {
  return `${date.getMonth() + 1}月${date.getDate()}日(${formatWeekday(date)})`;
}

export const dates: typeof englishDates = {
  today: '今日',
  tomorrow: '明日',
  formatWeekday,
  formatShortDate,
  formatFullDate: (date) => `${date.getFullYear()}年${formatShortDate(date)}`,
  formatMonth: (date) => `${date.getFullYear()}年${date.getMonth() + 1}月`,
};
