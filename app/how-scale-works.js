import { AppText, Heading } from "@/components/AppText";
import { Card } from "@/components/Card";
import { RulerExample } from "@/components/learn/RulerExample";
import { UnitLadder } from "@/components/learn/UnitLadder";
import { WorkedExample } from "@/components/learn/WorkedExample";
import { QuestionPicture } from "@/components/QuestionPicture";
import { Body, Screen } from "@/components/Screen";
import { TitleBar } from "@/components/TitleBar";
import { AnswerLine } from "@/components/working/AnswerReview";
import { NumberLine } from "@/components/working/NumberLine";
import { EXAMPLE_BAR, EXAMPLES } from "@/data/examples";
import { formatQuantity, joinUnits } from "@/domain/format";
import { solveQuestion } from "@/domain/solve";
import { goBackOr } from "@/services/navigation.service";

const [ROAD] = EXAMPLES;

export default function HowScaleWorksScreen() {
  const ratio = formatQuantity(ROAD.scaleDenominator);
  const ground = formatQuantity(ROAD.scaleDenominator, "cm");
  return (
    <Screen>
      <TitleBar title="How scale works" onBack={() => goBackOr("/practice")} />
      <Body>
        <Card>
          <Heading>What a scale means</Heading>
          <AppText>
            {joinUnits(
              `A map is the ground drawn small. A scale of ${ratio} means that 1 cm on the map is ${ground} on the ground, which is 2 km. Three times as long on the map is three times as far on the ground.`,
            )}
          </AppText>
          <NumberLine solution={solveQuestion(ROAD)} />
        </Card>
        <Card>
          <Heading>Three ways to write one scale</Heading>
          <AnswerLine label="As a ratio" value={`${ratio}, or ${ratio.replace(":", "/")}`} />
          <AnswerLine label="In words" value={joinUnits("1 cm represents 2 km")} />
          <AppText>As a bar:</AppText>
          <QuestionPicture question={EXAMPLE_BAR} />
          <AppText>
            {joinUnits(
              "Each block of the bar, black or white, is a segment. Here one segment is 1 cm long and stands for 2 km.",
            )}
          </AppText>
        </Card>
        <Card>
          <Heading>Reading a ruler</Heading>
          <RulerExample />
        </Card>
        <Card>
          <Heading>The ladder of units</Heading>
          <UnitLadder />
          <AppText>
            To change to a smaller unit, multiply. To change to a larger one, divide.
          </AppText>
        </Card>
        <Heading>Worked examples</Heading>
        {EXAMPLES.map((question) => (
          <WorkedExample key={question.type} question={question} />
        ))}
      </Body>
    </Screen>
  );
}
