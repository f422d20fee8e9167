import type { Unit } from '@/constants/units';
import { formatNumber } from '@/locales/formatNumber';

const UNIT_LABELS: Record<Unit, [singular: string, plural: string]> = {
  pcs: ['pcs', 'pcs'],
  m: ['m', 'm'],
  roll: ['roll', 'rolls'],
  box: ['box', 'boxes'],
  set: ['set', 'sets'],
  rigidLength: ['length', 'lengths'],
  bag: ['bag', 'bags'],
};

function formatUnit(unit: Unit, quantity: number): string {
  return UNIT_LABELS[unit][quantity === 1 ? 0 : 1];
}

export const units = {
  names: {
    pcs: 'Piece',
    m: 'Metre',
    roll: 'Roll',
    box: 'Box',
    set: 'Set',
    rigidLength: 'Length',
    bag: 'Bag',
  },
  formatUnit,
  formatQuantity: (quantity: number, unit: Unit): string =>
    `${formatNumber(quantity)} ${formatUnit(unit, quantity)}`,
};
