import { StyleSheet, View } from "react-native";
import { layout, space, tones } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Button } from "../Button";

export function Banner({ tone, message, detail, action, onAction }) {
  return (
    <Announced
      message={detail ? `${message}. ${detail}` : message}
      style={{ backgroundColor: tones[tone].tint }}
    >
      <View style={styles.content}>
        <View style={layout.row}>
          <AppText variant="label" tone={tone} style={layout.fill}>
            {message}
          </AppText>
          {action && (
            <Button
              kind="plain"
              tone={tone}
              title={action}
              onPress={onAction}
              style={styles.action}
            />
          )}
        </View>
        {detail && (
          <AppText variant="hint" tone={tone}>
            {detail}
          </AppText>
        )}
      </View>
    </Announced>
  );
}

const styles = StyleSheet.create({
  content: {
    ...layout.column,
    gap: space.xxs,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
  },
  action: { borderWidth: 1, borderColor: tones.neutral.color },
});
