import { Pressable, StyleSheet } from "react-native";
import { effects, sizes } from "@/theme";

/** Every control is built on this: a role, a thumb-sized target and a pressed look. */
export function Touchable({ role = "button", style, ...props }) {
  // A browser presses only buttons on Space.
  const pressOnSpace = (event) => {
    if (event.key !== " " || role === "button") return;
    event.preventDefault();
    props.onPress();
  };
  return (
    <Pressable
      {...props}
      role={role}
      onKeyDown={pressOnSpace}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: sizes.target, minHeight: sizes.target },
  pressed: effects.pressed,
});
