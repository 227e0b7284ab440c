import { confirmNow } from "./confirm.service.web";

let guard = null;

// The router obeys the browser's Back without warning its screens, so this gets there first.
window.addEventListener("popstate", (event) => {
  if (!guard) return;
  const isHere = guard.paths.some((path) => window.location.pathname.endsWith(path));
  if (!guard.isReturning && (isHere || confirmNow(guard.dialog))) return;
  event.stopImmediatePropagation();
  guard.isReturning = !isHere;
  if (guard.isReturning) window.history.forward();
});

/** paths are the addresses at which the guarded screen stays open. */
export function guardBrowserBack(paths, dialog) {
  const own = { paths, dialog, isReturning: false };
  guard = own;
  return () => {
    if (guard === own) guard = null;
  };
}
