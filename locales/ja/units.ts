import type { Unit } from '@/constants/units';

export const UNIT_LABELS: Record<Unit, string> = {
  pcs: '個',
  m: 'm',
  roll: '巻',
  box: '箱',
  set: '組',
  rigidLength: '本',
  bag: '袋',
};

export function formatUnit(unit: Unit): string {
  return UNIT_LABELS[unit];
}
