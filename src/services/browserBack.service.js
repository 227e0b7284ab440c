/** A phone's Back goes through the router, which can be asked to wait. */
export const guardBrowserBack = () => () => {};
