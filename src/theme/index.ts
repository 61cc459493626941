export { tint, type Tone } from './colors';
export { FONT_FILES, ICON_FONT } from './fonts';
export { CONTROL_HEIGHT, ROUND, SPACE, TOUCH_SIZE } from './spacing';
export { THEMES } from './themes';
export type { TextVariant } from './typography';
export { themedStyles, useTheme } from './useTheme';
