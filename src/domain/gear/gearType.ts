export const GEAR_TYPES = ['camera', 'lens', 'accessory'] as const;
export type GearType = (typeof GEAR_TYPES)[number];
