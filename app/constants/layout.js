export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };
export const RADIUS = { control: 14, card: 18, round: 999 };
export const TOUCH_SIZE = 48;
export const HEADER_HEIGHT = 64;

/** One readable column, also on a tablet or a desktop browser. */
export const COLUMN = { width: '100%', maxWidth: 560, alignSelf: 'center' };
