import { View } from "react-native";
import { Heading } from "@/components/AppText";
import { Button } from "@/components/Button";
import { ScoreCard } from "@/components/drill/ScoreCard";
import { WrongItem } from "@/components/drill/WrongItem";
import { TitleBar } from "@/components/TitleBar";
import { Footer, ListBody, Screen } from "@/components/Screen";
import { backToPractice } from "@/services/navigation.service";
import { useSettled } from "@/hooks/useSettled";
import { useSummary } from "@/hooks/useSummary";
import { layout } from "@/theme";

function Actions({ canRetry, onRetry }) {
  const isSettled = useSettled();
  return (
    <Footer>
      {canRetry && <Button title="Retry wrong ones" waiting={!isSettled} onPress={onRetry} />}
      <Button
        title="Back to Practice"
        kind={canRetry ? "tinted" : "filled"}
        waiting={!isSettled}
        onPress={backToPractice}
      />
    </Footer>
  );
}

export default function SummaryScreen() {
  const summary = useSummary();
  if (!summary) return null;
  const { session, durationMs, wrongItems, retry } = summary;
  const hasWrongItems = wrongItems.length > 0;
  return (
    <Screen>
      <TitleBar title="Session summary" />
      <ListBody
        data={wrongItems}
        renderItem={({ item }) => <WrongItem {...item} />}
        ListHeaderComponent={
          <View style={layout.stack}>
            <ScoreCard session={session} durationMs={durationMs} />
            {hasWrongItems && <Heading>Wrong answers</Heading>}
          </View>
        }
      />
      <Actions canRetry={hasWrongItems} onRetry={retry} />
    </Screen>
  );
}
