import { View } from "react-native";
import { Heading } from "@/components/AppText";
import { Button } from "@/components/Button";
import { RetryItem } from "@/components/drill/RetryItem";
import { ScoreCard } from "@/components/drill/ScoreCard";
import { Footer, ListBody, Screen } from "@/components/Screen";
import { TitleBar } from "@/components/TitleBar";
import { useSummary } from "@/hooks/useSummary";
import { backToPractice } from "@/services/navigation.service";
import { layout } from "@/theme";

export default function SummaryScreen() {
  const summary = useSummary();
  if (!summary) return null;
  const { session, durationMs, retryItems, retry } = summary;
  const canRetry = retryItems.length > 0;
  return (
    <Screen>
      <TitleBar title="Session summary" />
      <ListBody
        data={retryItems}
        initialNumToRender={3}
        renderItem={({ item }) => <RetryItem {...item} />}
        ListHeaderComponent={
          <View style={layout.stack}>
            <ScoreCard session={session} durationMs={durationMs} />
            {canRetry && <Heading>To try again</Heading>}
          </View>
        }
      />
      <Footer>
        {canRetry && <Button title="Retry wrong ones" onPress={retry} />}
        <Button
          title="Back to Practice"
          kind={canRetry ? "tinted" : "filled"}
          onPress={backToPractice}
        />
      </Footer>
    </Screen>
  );
}
