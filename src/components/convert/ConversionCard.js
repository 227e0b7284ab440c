import { View } from "react-native";
import { UNKNOWN_NAMES } from "@/domain/questionTypes";
import { formatAnswer } from "@/domain/solve";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Expander } from "../Expander";
import { Steps } from "../working/Steps";

export function ConversionCard({ solution, alsoWrittenAs }) {
  return (
    <Card>
      <View testID="convert-result" aria-live="polite" style={layout.tight}>
        <AppText variant="label">{UNKNOWN_NAMES[solution.problem.type]}</AppText>
        <AppText variant="figure" tone="primary">
          {formatAnswer(solution)}
        </AppText>
        {alsoWrittenAs.map((line, index) => (
          <AppText key={index}>{line}</AppText>
        ))}
      </View>
      <Expander subject="steps">
        <Steps solution={solution} />
      </Expander>
    </Card>
  );
}
