import Ionicons from "@expo/vector-icons/Ionicons";
import { View } from "react-native";
import { sizes } from "@/theme";

// Asked for once, ahead of the icons, which would each wait for it and then draw again.
Ionicons.loadFont();

/** Decoration only. The box keeps its place while the icon font loads. */
export function Icon({ name, color, size = sizes.icon }) {
  return (
    <View aria-hidden style={{ width: size, minHeight: size }}>
      <Ionicons name={name} color={color} size={size} />
    </View>
  );
}
