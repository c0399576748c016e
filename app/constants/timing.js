export const DOUBLE_TAP_MS = 300;
