/** Only a browser is slow to turn a touch into a press. */
export const QUICK_TAP = {};
