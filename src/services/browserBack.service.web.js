let guard = null;

// The router obeys the browser's Back without warning its screens, so this gets there first.
window.addEventListener("popstate", (event) => {
  if (!guard) return;
  const isHere = guard.paths.some((path) => window.location.pathname.endsWith(path));
  if (isHere && !guard.isReturning) return;
  event.stopImmediatePropagation();
  guard.isReturning = !isHere;
  if (isHere) guard.onBack();
  else window.history.forward();
});

/** Where the browser's Back leaves `paths`, the address is put back and onBack is called. */
export function guardBrowserBack(paths, onBack) {
  const own = { paths, onBack, isReturning: false };
  guard = own;
  return () => {
    if (guard === own) guard = null;
  };
}
