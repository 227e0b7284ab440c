// AsyncStorage has no error codes. These are the words of a browser, Android and iOS.
const FULL = /quota|disk is full|no space left/i;

export const meansStorageIsFull = (error) => FULL.test(String(error));
