import type { Unit } from '@/constants/units';

const UNIT_LABELS: Record<Unit, [singular: string, plural: string]> = {
  pcs: ['pcs', 'pcs'],
  m: ['m', 'm'],
  roll: ['roll', 'rolls'],
  box: ['box', 'boxes'],
  set: ['set', 'sets'],
  rigidLength: ['length', 'lengths'],
  bag: ['bag', 'bags'],
};

export function formatUnit(unit: Unit, quantity: number): string {
  return UNIT_LABELS[unit][quantity === 1 ? 0 : 1];
}
