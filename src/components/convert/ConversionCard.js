import { UNKNOWN_NAMES } from "@/domain/questionTypes";
import { formatAnswer } from "@/domain/solve";
import { meaningOf } from "@/domain/teaching/wording";
import { layout } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { Expander } from "../Expander";
import { Steps } from "../working/Steps";

export function ConversionCard({ solution, alsoWrittenAs, scaleLine, showsSteps, onToggleSteps }) {
  const name = UNKNOWN_NAMES[solution.problem.type];
  const answer = formatAnswer(solution);
  return (
    <Card>
      <Announced
        isPolite
        testID="convert-result"
        message={`${name} ${answer}`}
        style={layout.tight}
      >
        <AppText variant="label">{name}</AppText>
        <AppText variant="figure" tone="primary">
          {answer}
        </AppText>
        {alsoWrittenAs.map((line, index) => (
          <AppText key={index}>{line}</AppText>
        ))}
        {scaleLine && <AppText variant="hint">{scaleLine}</AppText>}
      </Announced>
      <Expander subject="steps" isOpen={showsSteps} onToggle={onToggleSteps}>
        <AppText>{meaningOf(solution)}</AppText>
        <Steps solution={solution} />
      </Expander>
    </Card>
  );
}
