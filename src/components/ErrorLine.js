import { layout, sizes, tones } from "@/theme";
import { Announced } from "./Announced";
import { AppText } from "./AppText";
import { Icon } from "./Icon";

export function ErrorLine({ message }) {
  if (!message) return null;
  return (
    <Announced message={message} style={layout.row}>
      <Icon name="alert-circle" color={tones.wrong.color} size={sizes.smallIcon} />
      <AppText variant="label" tone="wrong" style={layout.fill}>
        {message}
      </AppText>
    </Announced>
  );
}
