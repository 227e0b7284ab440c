/** Has the browser ask before a reload or a close, whenever shouldWarn says so. */
export function warnBeforeUnload(shouldWarn) {
  const listener = (event) => {
    if (shouldWarn()) event.preventDefault();
  };
  window.addEventListener("beforeunload", listener);
  return () => window.removeEventListener("beforeunload", listener);
}
