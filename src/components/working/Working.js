import { View } from "react-native";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { TintedBox } from "../Card";
import { NumberLine } from "./NumberLine";
import { Steps } from "./Steps";

/** All that may be shown only after grading: the steps, the picture and the author's note. */
export function Working({ solution, diagnosis }) {
  const { note } = solution.problem;
  return (
    <View style={layout.stack}>
      <Steps solution={solution} markedStep={diagnosis?.step} />
      <NumberLine solution={solution} />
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
