// A phone runs one copy of the app, so nobody else writes.

export const watchOtherTabs = () => () => {};

export const whileOtherTabsWait = (task) => task();
