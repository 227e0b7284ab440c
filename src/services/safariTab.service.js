// A phone app keeps its records until it is uninstalled.

export const isSafariTab = false;
