import { View } from "react-native";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { Card } from "../Card";
import { useArrival } from "../focus/pane";
import { MapPicture } from "../map/MapPicture";
import { NumberLine } from "../working/NumberLine";
import { Step } from "../working/Steps";
import { ChoiceAsk, NumberAsk } from "./Asks";

const NO_SCORE = "An answer with help earns no score. It comes back in Mistakes, to try alone.";

/** guide comes from useGuide. The children are the answer field, for when the steps are done. */
export function Guide({ guide, children }) {
  const { solution, meaning, steps, current, replyCount, isReading, news } = guide;
  // Help opens at its top, or as near to that as leaves something to do in view.
  const opening = isReading ? "reading" : "meaning";
  const [, start] = useArrival(opening);
  const [task] = useArrival(opening);
  const Ask = current?.choice ? ChoiceAsk : NumberAsk;
  return (
    <Card testID="guide">
      <View {...start} testID="guide-start">
        {isReading ? (
          <MapPicture question={solution.problem} marksSegment />
        ) : (
          <AppText>{meaning}</AppText>
        )}
      </View>
      {/* The number line would give the reading away. */}
      {!isReading && <NumberLine solution={solution} hidesAnswer />}
      {steps.map((step) => (
        <Step key={step.number} accessible hidesTips {...step} />
      ))}
      {news && (
        <Announced isPolite message={news.spoken}>
          <AppText variant="label" tone={news.isRight ? "correct" : "neutral"}>
            {news.isRight ? "That’s right." : "Filled in for you."}
          </AppText>
        </Announced>
      )}
      <View {...task} testID="guide-task">
        {current ? <Ask key={replyCount} guide={guide} /> : children}
      </View>
      {guide.isFirstHelp && <AppText variant="hint">{NO_SCORE}</AppText>}
      <Button
        kind="plain"
        icon="bulb-outline"
        title="How scale works"
        onPress={guide.explainScale}
      />
    </Card>
  );
}
