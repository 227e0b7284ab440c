import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { EmptyNotice } from "@/components/EmptyNotice";
import { TitleBar } from "@/components/TitleBar";
import { Body, Screen } from "@/components/Screen";
import { RecentSessions } from "@/components/stats/RecentSessions";
import { TypeAccuracy } from "@/components/stats/TypeAccuracy";
import { WeakTypes } from "@/components/stats/WeakTypes";
import { accuracyTiles, StatTiles } from "@/components/StatTiles";
import { formatNumber } from "@/domain/format";
import { useFocusedSelector } from "@/hooks/useFocusedSelector";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useStartDrill } from "@/hooks/useStartDrill";
import { resetStatistics } from "@/store/recordActions";
import { selectLastLength, selectSessionHistory, selectTally } from "@/store/selectors";
import { startPractice } from "@/store/startActions";

const RESET_DIALOG = {
  title: "Reset statistics?",
  message: "Every figure starts again from 0. Mistakes and My questions are kept.",
  action: "Reset",
};

function Totals({ score, completedCount }) {
  const answered = formatNumber(score.answered);
  return (
    <Card>
      <StatTiles
        tiles={[
          { label: "Answered", value: answered, tone: "primary", testID: "total-answered" },
          ...accuracyTiles(score),
          { label: "Sessions completed", value: formatNumber(completedCount), tone: "neutral" },
        ]}
      />
    </Card>
  );
}

export default function StatsScreen() {
  const tally = useFocusedSelector(selectTally);
  const { completedCount, recent } = useFocusedSelector(selectSessionHistory);
  const length = useFocusedSelector(selectLastLength);
  const reset = useConfirmedAction(resetStatistics, RESET_DIALOG);
  const start = useStartDrill();

  return (
    <Screen>
      <TitleBar title="Stats" />
      <Body>
        <Totals score={tally.mixed} completedCount={completedCount} />
        {tally.mixed.answered === 0 ? (
          <EmptyNotice
            icon="stats-chart-outline"
            title="No answers yet"
            hint="Start a drill on the Practice tab to see your progress here."
          />
        ) : (
          <>
            <WeakTypes
              tally={tally}
              onPractise={(type) => start(startPractice({ type, source: "both", length }))}
            />
            <TypeAccuracy tally={tally} />

            <RecentSessions sessions={recent} />
            <Button kind="tinted" tone="wrong" title="Reset statistics" onPress={reset} />
          </>
        )}
      </Body>
    </Screen>
  );
}
