import { StyleSheet } from "react-native";
import { radius, space, tones } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { useArrival } from "../focus/pane";
import { AnswerReview } from "../working/AnswerReview";
import { spokenDiagnosis } from "../working/Diagnosis";

// Keeps phones from drawing the tick as an emoji.
const AS_TEXT = "\uFE0E";

function titleOf({ correct, given }, isHelped) {
  if (!correct) return "Not quite";
  if (isHelped) return "Correct, with help";
  return given ? "Correct: close enough" : "Correct";
}

export function Verdict({ review, isHelped, mistakeNote, onLook }) {
  const [, start] = useArrival(true);
  const { correct, expected, diagnosis } = review;
  const tone = correct ? "correct" : "wrong";
  const title = titleOf(review, isHelped);
  const spoken = [`${title}. The answer is ${expected}.`, diagnosis && spokenDiagnosis(diagnosis)];
  return (
    <Announced message={spoken.filter(Boolean).join(" ")}>
      <Card style={styles.card}>
        <AppText
          {...start}
          testID="verdict"
          variant="title"
          tone={tone}
          style={[styles.banner, { backgroundColor: tones[tone].tint }]}
        >
          {`${correct ? "✔" : "✘"}${AS_TEXT} ${title}`}
        </AppText>
        <AnswerReview review={review} onLook={onLook} />
        {mistakeNote && <AppText variant="hint">{mistakeNote}</AppText>}
      </Card>
    </Announced>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: 0, paddingBottom: space.md },
  banner: {
    marginHorizontal: -space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
