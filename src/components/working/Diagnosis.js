import { StyleSheet } from "react-native";
import { space } from "@/theme";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { TintedBox } from "../Card";

const NO_CAUSE = "Compare your working with the five steps.";

const guessFrom = (premise) =>
  `It looks like you worked out${premise ? ` that ${premise}, and` : ""}`;

export const spokenDiagnosis = ({ fact, premise, sum, advice }) =>
  `${sum ? `${guessFrom(premise)} ${sum}.` : fact} ${advice ?? NO_CAUSE}`;

/** The pupil's own sum, or else how far out the number is, and then the advice. */
export function Diagnosis({ fact, premise, sum, advice, step, tone = "warning", onLook, testID }) {
  const hasLink = Boolean(step && onLook);
  return (
    <TintedBox tone={tone} testID={testID} style={[styles.box, hasLink && styles.linked]}>
      {sum ? (
        <AppText>
          {`${guessFrom(premise)}\n`}
          <AppText testID="slip-sum" variant="strong" tone="warning">
            {sum}
          </AppText>
          {`.\n${advice}`}
        </AppText>
      ) : (
        <AppText>
          <AppText variant="strong" tone={tone}>
            {fact}
          </AppText>
          {`\n${advice ?? NO_CAUSE}`}
        </AppText>
      )}
      {hasLink && (
        <Button
          kind="plain"
          tone="warning"
          icon="arrow-down"
          title={`Look at step ${step}`}
          onPress={onLook}
          style={styles.link}
        />
      )}
    </TintedBox>
  );
}

const styles = StyleSheet.create({
  box: { gap: 0 },
  linked: { paddingBottom: 0 },
  link: { alignSelf: "flex-start", marginLeft: -space.sm },
});
