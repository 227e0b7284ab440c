import { useEffect } from "react";
import { View } from "react-native";
import { announce } from "./focus/device";

/**
 * Screen readers speak it when it appears or changes: by its role in a browser, and by
 * message on a phone. A polite one is news and not an alert.
 */
export function Announced({ message, isPolite = false, ...props }) {
  useEffect(() => {
    announce(message);
  }, [message]);
  return <View {...props} role={isPolite ? "status" : "alert"} />;
}
