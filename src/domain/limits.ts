export const MAX_LINE_COUNT = 500;
export const MAX_QUANTITY = 9_999;
export const MAX_SALE_TOTAL_MINOR = 9_999_999_999;
export const MAX_CARD_AMOUNT_MINOR = 99_999_999;
export const MAX_NAME_LENGTH = 60;
export const MAX_REASON_LENGTH = 120;
