import { formatTimeTaken } from "@/domain/format";
import { accuracyPercent, scoreOfSession, TARGET_PERCENT } from "@/domain/statistics";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { accuracyTiles, StatTiles } from "../StatTiles";

function moodOf(percent, helped) {
  if (percent === 100) return ["correct", "Every answer right. Well done!"];
  if (percent >= TARGET_PERCENT) return ["correct", "Good work. Look again at the ones below."];
  if (helped > 0) return ["primary", "A good start. Now try the ones below on your own."];
  return ["warning", "Read the working, then try those again."];
}

export function ScoreCard({ session, durationMs }) {
  const score = scoreOfSession(session);
  const { correct, helped, answered } = score;
  const [tone, encouragement] = moodOf(accuracyPercent(score), helped);
  const isAllHelp = correct === 0 && helped > 0;
  return (
    <Card>
      <AppText variant={isAllHelp ? "figure" : "score"} tone={tone} style={layout.centred}>
        {isAllHelp ? `${helped} right with help` : `${correct} / ${answered}`}
      </AppText>
      <AppText style={layout.centred}>{encouragement}</AppText>
      <StatTiles
        tiles={[
          ...accuracyTiles(score),
          { label: "Time taken", value: formatTimeTaken(durationMs), tone: "primary" },
        ]}
      />
    </Card>
  );
}
