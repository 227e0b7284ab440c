import { View } from "react-native";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Diagnosis } from "./Diagnosis";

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

/** The pupil's answer beside the right one, and the slip. review comes from reviewAnswer. */
export function AnswerReview({ review, givenLabel = "Your answer", onLook }) {
  return (
    <View style={layout.snug}>
      <View>
        {review.given && <AnswerLine label={givenLabel} value={review.given} />}
        <AnswerLine label="Correct answer" value={review.expected} tone="correct" />
      </View>
      {review.diagnosis && <Diagnosis testID="diagnosis" {...review.diagnosis} onLook={onLook} />}
    </View>
  );
}
