import { useId } from "react";
import { Pressable, StyleSheet } from "react-native";
import { effects, sizes } from "@/theme";
import { acceptsPress } from "./presses/doubleTap";

/** Every control is built on this: a role, a thumb-sized target, a pressed look, no double taps. */
export function Touchable({ role = "button", style, onPress, ...props }) {
  const id = useId();
  const staysPut = role !== "button" || "aria-expanded" in props;
  // A browser presses only buttons on Space.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button") return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      {...props}
      role={role}
      onPress={(event) => acceptsPress(event, id, staysPut) && onPress()}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: effects.pressed,
});
