import { StyleSheet } from "react-native";
import { radius, space, tones } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { AnswerReview } from "../working/AnswerReview";

// Keeps phones from drawing the tick as an emoji.
const AS_TEXT = "\uFE0E";

export function Verdict({ review, mistakeNote }) {
  const { correct, isExact, expected, diagnosis } = review;
  const tone = correct ? "correct" : "wrong";
  const praise = isExact ? "Correct" : "Correct: close enough";
  const title = correct ? praise : "Not quite";
  const spoken = [`${title}. The answer is ${expected}.`, diagnosis?.fact, diagnosis?.cause];
  return (
    <Announced message={spoken.filter(Boolean).join(" ")}>
      <Card style={styles.card}>
        <AppText
          testID="verdict"
          variant="title"
          tone={tone}
          style={[styles.banner, { backgroundColor: tones[tone].tint }]}
        >
          {`${correct ? "✔" : "✘"}${AS_TEXT} ${title}`}
        </AppText>
        <AnswerReview review={review} />
        {mistakeNote && <AppText variant="hint">{mistakeNote}</AppText>}
      </Card>
    </Announced>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, paddingTop: 0 },
  banner: {
    marginHorizontal: -space.lg,
    marginBottom: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
});
