export const CARD_MARGIN = 12;
export const CARD_RADIUS = 12;
export const CARD_PADDING = 16;
export const INPUT_RADIUS = 10;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 48;
