import { router } from "expo-router";

export const backToPractice = () =>
  router.canDismiss() ? router.dismissTo("/practice") : router.replace("/practice");

/** A page opened by its address has nothing behind it. */
export const goBackOr = (parent) => (router.canGoBack() ? router.back() : router.replace(parent));
