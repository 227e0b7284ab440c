import { JOURNAL_KEY } from "./storageKeys";

export function watchOtherTabs(onWrite) {
  const listener = ({ key }) => key === JOURNAL_KEY && onWrite();
  window.addEventListener("storage", listener);
  return () => window.removeEventListener("storage", listener);
}
