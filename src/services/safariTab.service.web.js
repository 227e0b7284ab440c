/** Safari erases a tab's records after a week without a visit. A Home Screen app is exempt. */
export const isSafariTab =
  navigator.standalone === false && !/CriOS|FxiOS|EdgiOS/.test(navigator.userAgent);
