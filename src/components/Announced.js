import { useEffect } from "react";
import { View } from "react-native";
import { TYPING_PAUSE_MS } from "@/domain/limits";
import { announce } from "./focus/device";

/**
 * Screen readers speak it when it appears or changes: by its role in a browser, and by
 * message on a phone. A polite one is news and not an alert. A phone queues its messages,
 * so one that `followsTyping` waits for a pause.
 */
export function Announced({ message, isPolite = false, followsTyping = false, ...props }) {
  useEffect(() => {
    const timer = setTimeout(() => announce(message), followsTyping ? TYPING_PAUSE_MS : 0);
    return () => clearTimeout(timer);
  }, [message, followsTyping]);
  return <View {...props} role={isPolite ? "status" : "alert"} />;
}
