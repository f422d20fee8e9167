import type { units as englishUnits } from '@/locales/en/units';
import { formatNumber } from '@/locales/formatNumber';

const names = { pcs: '個', m: 'm', roll: '巻', box: '箱', set: '組', rigidLength: '本', bag: '袋' };

export const units: typeof englishUnits = {
  names,
  formatUnit: (unit) => names[unit],
  formatQuantity: (quantity, unit) => `${formatNumber(quantity)}${names[unit]}`,
};
