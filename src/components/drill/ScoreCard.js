import { formatTimeTaken } from "@/domain/format";
import { accuracyPercent, scoreOfSession, TARGET_PERCENT } from "@/domain/statistics";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { StatTiles } from "../StatTiles";

function moodOf(percent, helped) {
  if (percent === 100) return ["correct", "Every answer right. Well done!"];
  if (percent >= TARGET_PERCENT) return ["correct", "Good work. Look again at the ones below."];
  if (helped > 0) return ["primary", "A good start. Now try the ones below on your own."];
  return ["warning", "Read the working, then try those again."];
}

export function ScoreCard({ session, durationMs }) {
  const score = scoreOfSession(session);
  const { correct, helped, answered } = score;
  const percent = accuracyPercent(score);
  const [tone, encouragement] = moodOf(percent, helped);
  const isAllHelp = correct === 0 && helped > 0;
  const counts = [
    { label: "On your own", value: String(correct), tone },
    { label: "With help", value: String(helped), tone: "primary" },
  ];
  return (
    <Card>
      <AppText variant={isAllHelp ? "figure" : "score"} tone={tone} style={layout.centred}>
        {isAllHelp ? `${helped} right with help` : `${correct} / ${answered}`}
      </AppText>
      <AppText style={layout.centred}>{encouragement}</AppText>
      {helped > 0 && <StatTiles tiles={counts} />}
      <StatTiles
        tiles={[
          { label: "Accuracy", value: `${percent}%`, tone: isAllHelp ? "neutral" : tone },
          { label: "Time taken", value: formatTimeTaken(durationMs), tone: "primary" },
        ]}
      />
    </Card>
  );
}
