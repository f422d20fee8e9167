export const FULFILLMENTS = ['delivery', 'pickup'] as const;
export const TIMES_OF_DAY = ['firstThing', 'morning', 'afternoon', 'asap'] as const;

export type Fulfillment = (typeof FULFILLMENTS)[number];
export type TimeOfDay = (typeof TIMES_OF_DAY)[number];
