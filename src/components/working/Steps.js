import { StyleSheet, View } from "react-native";
import { workingSteps } from "@/domain/teaching/steps";
import { layout, radius, sizes, space, tones } from "@/theme";
import { AppText } from "../AppText";
import { useArrival } from "../focus/pane";

const LINE_VARIANTS = { words: "body", equation: "strong", tip: "hint" };

export function StepTitle({ number, title, tone = "primary" }) {
  return (
    <AppText variant="label" tone={tone} style={layout.shrink}>
      {`${number}. ${title}`}
    </AppText>
  );
}

export function Step({ number, title, parts, isMarked, hidesTips, ...props }) {
  return (
    <View {...props} style={[styles.step, isMarked && styles.marked]}>
      {isMarked ? (
        <View style={[layout.wrap, layout.spread]}>
          <StepTitle number={number} title={title} tone="warning" />
          <AppText variant="badge" style={styles.flag}>
            Check this step
          </AppText>
        </View>
      ) : (
        <StepTitle number={number} title={title} />
      )}
      {parts
        .flatMap(({ lines }) => lines)
        .filter(({ kind }) => !(hidesTips && kind === "tip"))
        .map(({ text, kind }, index) => (
          <AppText key={index} variant={LINE_VARIANTS[kind]}>
            {text}
          </AppText>
        ))}
    </View>
  );
}

/** Each rise of lookCount takes the pupil to the marked step. */
export function Steps({ solution, markedStep, lookCount }) {
  const [, arrival] = useArrival(markedStep && lookCount);
  return (
    <View style={layout.stack}>
      {workingSteps(solution).map((step) => (
        <Step
          key={step.number}
          testID={`step-${step.number}`}
          accessible
          {...step}
          {...(step.number === markedStep && { ...arrival, isMarked: true })}
        />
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
