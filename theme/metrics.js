export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };
export const RADIUS = { card: 16, header: 24, pill: 28 };

/** Android's minimum; it also covers the 44 pt of iOS. */
export const TOUCH_TARGET = 48;

export const ADD_BUTTON_SIZE = 58;

export const MOTION_MS = { short: 200, long: 700 };

export const FLOATING_SHADOW = '0 4px 12px rgba(0, 0, 0, 0.25)';
