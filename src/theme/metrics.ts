export const CARD_MARGIN = 12;
export const CARD_RADIUS = 12;
export const CARD_PADDING = 16;
export const INPUT_RADIUS = 10;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 48;

/** A receipt's row, in the Wallet and in History. */
export const RECEIPT_ROW_STYLE = {
  minHeight: 60,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  paddingHorizontal: CARD_PADDING,
  paddingVertical: 10,
} as const;
