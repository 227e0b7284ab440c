import { router } from "expo-router";
import { View } from "react-native";
import { useSelector } from "react-redux";
import { Heading } from "@/components/AppText";
import { Button } from "@/components/Button";
import { EmptyNotice } from "@/components/EmptyNotice";
import { FeedbackCard } from "@/components/feedback/FeedbackCard";
import { FeedbackForm } from "@/components/feedback/FeedbackForm";
import { TitleBar } from "@/components/TitleBar";
import { ListBody, Screen } from "@/components/Screen";
import { Banner } from "@/components/shell/Banner";
import { goBackOr } from "@/services/navigation.service";
import { useConfirmedAction } from "@/hooks/useConfirmedAction";
import { useFeedbackForm } from "@/hooks/useFeedbackForm";
import { openShareSheet } from "@/services/share.service";
import { deleteFeedback } from "@/store/recordActions";
import { selectFeedbackRows } from "@/store/selectors";
import { selectIsSavingOff } from "@/store/slices/storageSlice";
import { layout } from "@/theme";

const SAVED_MESSAGE = "Saved on this device. Use Share to pass it on.";

const DELETE_DIALOG = {
  title: "Delete this feedback?",
  message: "This cannot be undone.",
  action: "Delete",
};

export default function FeedbackScreen() {
  const form = useFeedbackForm();
  const rows = useSelector(selectFeedbackRows);
  const remove = useConfirmedAction(deleteFeedback, DELETE_DIALOG);
  const isSavingOff = useSelector(selectIsSavingOff);
  const wasJustSaved = !isSavingOff && rows.length > 0 && rows[0].entry.id === form.savedId;

  return (
    <Screen>
      <TitleBar title="Feedback" onBack={() => goBackOr("/more")}>
        <Button title="Save" onPress={form.save} />
      </TitleBar>
      {wasJustSaved && <Banner tone="correct" message={SAVED_MESSAGE} />}
      <ListBody
        data={rows}
        initialNumToRender={3}
        keyExtractor={({ entry }) => entry.id}
        renderItem={({ item }) => (
          <FeedbackCard {...item} onShare={openShareSheet} onDelete={remove} />
        )}
        ListHeaderComponent={
          <View style={layout.stack}>
            <FeedbackForm form={form} onPickQuestion={() => router.navigate("/feedback/link")} />
            <Heading>Past feedback</Heading>
          </View>
        }
        ListEmptyComponent={
          <EmptyNotice
            icon="chatbubble-ellipses-outline"
            title="No feedback yet"
            hint="What you save stays on this device unless you share it."
          />
        }
      />
    </Screen>
  );
}
