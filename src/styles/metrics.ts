export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { badge: 6, control: 10, card: 14, sheet: 24, pill: 999 } as const;

export const SCREEN_MARGIN = spacing.lg;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;

/** Bottom padding that lets the last item of a list scroll clear of the FAB. */
export const FAB_CLEARANCE = 96;

/** Upper bound of system text scaling in controls that share one row. */
export const COMPACT_FONT_SCALE = 1.3;

/** Below this window height or width, secondary content shrinks or hides. */
export const SHORT_SCREEN_HEIGHT = 700;
export const NARROW_SCREEN_WIDTH = 360;
