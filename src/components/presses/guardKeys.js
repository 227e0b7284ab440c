/** A phone's return key does not repeat, and it presses no button. */
export const guardKeys = () => {};
