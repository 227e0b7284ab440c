import { Platform } from "react-native";
import { Text } from "react-native-svg";
import { mapColors, mapText } from "@/theme/map";

// A phone draws SVG text in the system font. A browser would fall back to a serif.
const fontFamily = Platform.select({
  web: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
});

const EMS_PER_CHARACTER = 0.58;

/** A generous guess, since SVG text cannot be measured before it is drawn. */
export const textWidth = (text, fontSize) => text.length * fontSize * EMS_PER_CHARACTER;

export function MapText(props) {
  return (
    <Text
      fill={mapColors.ink}
      fontFamily={fontFamily}
      fontSize={mapText.figure}
      fontWeight="600"
      textAnchor="middle"
      {...props}
    />
  );
}
