import { useEffect } from "react";
import { AccessibilityInfo, View } from "react-native";

/** Screen readers speak it when it appears: by role in a browser, by message on a phone. */
export function Announced({ message, ...props }) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return <View {...props} role="alert" />;
}
