import { confirmNow } from "./confirm.service.web";

let guard = null;

// The router obeys the browser's Back without warning its screens, so this gets there first.
window.addEventListener("popstate", (event) => {
  if (!guard) return;
  const isHere = window.location.pathname.endsWith(guard.path);
  if (!guard.isReturning && (isHere || confirmNow(guard.dialog))) return;
  event.stopImmediatePropagation();
  guard.isReturning = !isHere;
  if (guard.isReturning) window.history.forward();
});

export function guardBrowserBack(path, dialog) {
  const own = { path, dialog, isReturning: false };
  guard = own;
  return () => {
    if (guard === own) guard = null;
  };
}
