/** A phone runs one copy of the app, so nobody else writes. */
export const watchOtherTabs = () => () => {};
