export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

/** The least that a thumb can hit. */
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const ROUND = 999;
