const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MONTHS = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

function formatWeekday(date: Date): string {
  return WEEKDAYS[date.getDay()] ?? '';
}

function formatShortDate(date: Date): string {
  return `${formatWeekday(date)} ${date.getDate()} ${MONTHS[date.getMonth()]?.slice(0, 3)}`;
}

export const dates = {
  today: 'Today',
  tomorrow: 'Tomorrow',
  formatWeekday,
  formatShortDate,
  formatFullDate: (date: Date): string => `${formatShortDate(date)} ${date.getFullYear()}`,
  formatMonth: (date: Date): string => `${MONTHS[date.getMonth()]} ${date.getFullYear()}`,
};
