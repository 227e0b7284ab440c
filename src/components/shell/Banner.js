import { StyleSheet, View } from "react-native";
import { layout, space, tones } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Button } from "../Button";

export function Banner({ tone, message, action, onAction }) {
  return (
    <Announced message={message} style={{ backgroundColor: tones[tone].tint }}>
      <View style={styles.content}>
        <AppText variant="label" tone={tone} style={layout.fill}>
          {message}
        </AppText>
        <Button kind="plain" tone={tone} title={action} onPress={onAction} style={styles.action} />
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  content: {
    ...layout.column,
    ...layout.row,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  action: { borderWidth: 1, borderColor: tones.neutral.color },
});
