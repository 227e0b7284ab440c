import { View } from "react-native";
import { layout } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { useArrival } from "../focus/pane";
import { NumberLine } from "../working/NumberLine";
import { Step, StepTitle } from "../working/Steps";
import { ChoiceAsk, NumberAsk } from "./Asks";

const PROMISE =
  "Let’s do it together. An answer with help earns no score, and comes back in Mistakes for you to try alone.";

/** The last sum, which the usual answer field follows. */
export function LastSum({ number, title, lead, sum }) {
  return (
    <Announced isPolite message={`Last sum. ${lead} ${sum}`} style={layout.tight}>
      {number && <StepTitle number={number} title={title} />}
      {Boolean(lead) && <AppText>{lead}</AppText>}
      <AppText testID="guide-sum" variant="question">
        {sum}
      </AppText>
    </Announced>
  );
}

/** guide comes from useGuide. Children follow the steps. */
export function Guide({ guide, children }) {
  const { solution, meaning, steps, current, isReading, news } = guide;
  const [block, start] = useArrival(true);
  const Ask = current?.choice ? ChoiceAsk : NumberAsk;
  return (
    <Card testID="guide" {...block}>
      <View {...start} style={layout.stack}>
        <AppText variant="hint">{PROMISE}</AppText>
        <AppText>{meaning}</AppText>
      </View>
      <NumberLine solution={solution} hidesAnswer hidesReading={isReading} />
      {steps.map((step) => (
        <Step key={step.number} accessible {...step} />
      ))}
      {news && (
        <Announced isPolite message={news.spoken}>
          <AppText variant="label" tone={news.isRight ? "correct" : "neutral"}>
            {news.isRight ? "That’s right." : "Filled in for you."}
          </AppText>
        </Announced>
      )}
      {current && <Ask key={current.index} guide={guide} />}
      {children}
    </Card>
  );
}
