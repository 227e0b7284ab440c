import { StyleSheet, View } from "react-native";
import { workingSteps } from "@/domain/teaching/steps";
import { layout, radius, sizes, space, tones } from "@/theme";
import { AppText } from "../AppText";

function Step({ number, title, lines, isMarked }) {
  const tone = isMarked ? "warning" : "primary";
  return (
    <View testID={`step-${number}`} accessible style={[styles.step, isMarked && styles.marked]}>
      <View style={[layout.wrap, layout.spread]}>
        <AppText variant="label" tone={tone} style={layout.shrink}>
          {`${number}. ${title}`}
        </AppText>
        {isMarked && (
          <AppText variant="badge" style={styles.flag}>
            Check this step
          </AppText>
        )}
      </View>
      {lines.map(({ text, isEquation }, index) => (
        <AppText key={index} variant={isEquation ? "strong" : "body"}>
          {text}
        </AppText>
      ))}
    </View>
  );
}

export function Steps({ solution, markedStep }) {
  return (
    <View style={layout.stack}>
      {workingSteps(solution).map((step) => (
        <Step key={step.number} {...step} isMarked={step.number === markedStep} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: {
    gap: space.xxs,
    paddingLeft: space.md,
    borderLeftWidth: sizes.progress,
    borderLeftColor: tones.primary.tint,
  },
  marked: {
    padding: space.md,
    borderLeftColor: tones.warning.color,
    borderTopRightRadius: radius.control,
    borderBottomRightRadius: radius.control,
    backgroundColor: tones.warning.tint,
  },
  flag: {
    ...layout.shrink,
    paddingHorizontal: space.sm,
    paddingVertical: space.xxs,
    borderRadius: radius.badge,
    color: tones.warning.tint,
    backgroundColor: tones.warning.color,
  },
});
