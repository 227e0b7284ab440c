let guard = null;

function mayLeave() {
  let isAllowed = false;
  guard.attempt(() => (isAllowed = true));
  return isAllowed;
}

// The router obeys the browser's Back without warning its screens, so this gets there first.
window.addEventListener("popstate", (event) => {
  if (!guard) return;
  const isHere = guard.paths.some((path) => window.location.pathname.endsWith(path));
  if (!guard.isReturning && (isHere || mayLeave())) return;
  event.stopImmediatePropagation();
  guard.isReturning = !isHere;
  if (guard.isReturning) window.history.forward();
  else guard.onStay?.();
});

/**
 * paths are the addresses at which the guarded screen stays open. attempt(leave) calls leave
 * at once or never. If never, the address is put back and then onStay is called.
 */
export function guardBrowserBack({ paths, attempt, onStay }) {
  const own = { paths, attempt, onStay, isReturning: false };
  guard = own;
  return () => {
    if (guard === own) guard = null;
  };
}
