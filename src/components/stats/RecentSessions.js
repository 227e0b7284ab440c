import { StyleSheet, View } from "react-native";
import { formatDayAndTime } from "@/domain/format";
import { SOURCE_NAMES, TYPE_NAMES } from "@/domain/questionTypes";
import { colors, layout, space } from "@/theme";
import { AppText, Heading } from "../AppText";
import { Card } from "../Card";

const MODE_NAMES = { ...SOURCE_NAMES, both: "Bank and my questions", mistakes: "Mistakes" };

function SessionRow({ session }) {
  const { mode, typeFilter, startedAt, status, length, answeredCount, correctCount, helpedCount } =
    session;
  return (
    <View testID="session" accessible style={styles.row}>
      <View style={layout.fill}>
        <AppText variant="strong">{TYPE_NAMES[typeFilter]}</AppText>
        <AppText variant="hint">{`${formatDayAndTime(startedAt)} · ${MODE_NAMES[mode]}`}</AppText>
        {helpedCount > 0 && <AppText variant="hint">{`${helpedCount} right with help`}</AppText>}
        {status !== "completed" && (
          <AppText variant="label" tone="warning">
            {`${status === "active" ? "In progress" : "Abandoned"} after ${answeredCount} of ${length}`}
          </AppText>
        )}
      </View>
      <AppText variant="heading">{`${correctCount} / ${answeredCount}`}</AppText>
    </View>
  );
}

export function RecentSessions({ sessions }) {
  return (
    <Card>
      <Heading>Recent sessions</Heading>
      {sessions.map((session) => (
        <SessionRow key={session.id} session={session} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { ...layout.row, paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.line },
});
