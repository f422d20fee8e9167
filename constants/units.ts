export const UNITS = ['pcs', 'm', 'roll', 'box', 'set', 'rigidLength', 'bag'] as const;

export type Unit = (typeof UNITS)[number];
