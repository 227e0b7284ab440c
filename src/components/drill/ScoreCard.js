import { formatTimeTaken } from "@/domain/format";
import { accuracyPercent, scoreOfSession, TARGET_PERCENT } from "@/domain/statistics";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Card } from "../Card";
import { StatTiles } from "../StatTiles";

function encouragement(percent) {
  if (percent === 100) return "Every answer right. Well done!";
  return percent >= TARGET_PERCENT
    ? "Good work. See what went wrong below."
    : "Read the working, then try those again.";
}

export function ScoreCard({ session, durationMs }) {
  const score = scoreOfSession(session);
  const percent = accuracyPercent(score);
  const tone = percent >= TARGET_PERCENT ? "correct" : "warning";
  return (
    <Card>
      <AppText variant="score" tone={tone} style={layout.centred}>
        {`${score.correct} / ${score.answered}`}
      </AppText>
      <AppText style={layout.centred}>{encouragement(percent)}</AppText>
      <StatTiles
        tiles={[
          { label: "Accuracy", value: `${percent}%`, tone },
          { label: "Time taken", value: formatTimeTaken(durationMs), tone: "primary" },
        ]}
      />
    </Card>
  );
}
