export const rangefinder = {};
