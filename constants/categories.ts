export const CATEGORIES = ['cable', 'conduit', 'device', 'box', 'lighting', 'other'] as const;

export type Category = (typeof CATEGORIES)[number];
