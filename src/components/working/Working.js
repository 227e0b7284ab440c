import { View } from "react-native";
import { meaningOf } from "@/domain/teaching/wording";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { TintedBox } from "../Card";
import { NumberLine } from "./NumberLine";
import { Steps } from "./Steps";

/** All that may be shown only after grading: the meaning, the picture, the steps and the note. */
export function Working({ solution, diagnosis, lookCount }) {
  const { note } = solution.problem;
  return (
    <View style={layout.stack}>
      <AppText>{meaningOf(solution)}</AppText>
      <NumberLine solution={solution} />
      <Steps solution={solution} markedStep={diagnosis?.step} lookCount={lookCount} />
      {Boolean(note) && (
        <TintedBox>
          <AppText variant="label" tone="primary">
            Note
          </AppText>
          <AppText>{note}</AppText>
        </TintedBox>
      )}
    </View>
  );
}
