import { Announced } from "./Announced";
import { AppText } from "./AppText";

/** A line of text that screen readers speak as it comes and changes. */
export function SpokenLine({ children, followsTyping, ...props }) {
  return (
    <Announced message={children} isPolite followsTyping={followsTyping}>
      <AppText {...props}>{children}</AppText>
    </Announced>
  );
}
