import { Alert } from "react-native";

/** Calls goAhead only if the dialog's action is chosen. Cancel and Android's dismiss do nothing. */
export function confirmThen({ title, message, action }, goAhead) {
  const stay = { text: "Cancel", style: "cancel" };
  const proceed = { text: action, style: "destructive", onPress: () => goAhead() };
  Alert.alert(title, message, [stay, proceed], { cancelable: true });
}
