import { StyleSheet, View } from "react-native";
import { layout, space } from "@/theme";
import { AppText } from "../AppText";
import { TintedBox } from "../Card";

export function AnswerLine({ label, value, tone }) {
  return (
    <AppText>
      {`${label}: `}
      <AppText variant="strong" tone={tone}>
        {value}
      </AppText>
    </AppText>
  );
}

function Diagnosis({ fact, cause, step }) {
  return (
    <TintedBox tone="warning" testID="diagnosis" style={styles.diagnosis}>
      <AppText variant="strong" tone="warning">
        {fact}
      </AppText>
      <AppText>
        {cause
          ? `${cause} Look at step\u00A0${step}.`
          : "Compare your working with the five steps."}
      </AppText>
    </TintedBox>
  );
}

/** The pupil's answer beside the right one, and the slip. review comes from reviewAnswer. */
export function AnswerReview({ review, givenLabel = "Your answer" }) {
  return (
    <View style={styles.review}>
      <View style={layout.shrink}>
        {!(review.correct && review.isExact) && (
          <AnswerLine label={givenLabel} value={review.given} />
        )}
        <AnswerLine label="Correct answer" value={review.expected} tone="correct" />
      </View>
      {review.diagnosis && <Diagnosis {...review.diagnosis} />}
    </View>
  );
}

const styles = StyleSheet.create({
  review: { gap: space.sm },
  diagnosis: { gap: 0 },
});
