import { useState } from "react";
import { View } from "react-native";
import { CATEGORY_NAMES, feedbackMessage, reportedText } from "@/domain/feedback";
import { formatDay, joinUnits } from "@/domain/format";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Badge } from "../Badge";
import { Button } from "../Button";
import { ErrorLine } from "../ErrorLine";
import { RecordCard } from "../RecordCard";

const NO_SHARE_SHEET =
  "Sharing is not available here. Your feedback is still listed, and you can copy its text.";

export function FeedbackCard({ entry, question, onShare, onDelete }) {
  const [couldShare, setCouldShare] = useState(true);
  const share = async () => setCouldShare(await onShare(feedbackMessage(entry, question)));
  return (
    <RecordCard
      testID="feedback-entry"
      onDelete={() => onDelete(entry.id)}
      foot={<Button kind="plain" icon="share-outline" title="Share" onPress={share} />}
    >
      <View style={[layout.wrap, layout.spread]}>
        <Badge>{CATEGORY_NAMES[entry.category]}</Badge>
        <AppText variant="hint">{formatDay(entry.createdAt)}</AppText>
      </View>
      <AppText selectable>{entry.text}</AppText>
      {Boolean(entry.questionId) && (
        <AppText
          variant="hint"
          selectable
        >{`Question: ${joinUnits(reportedText(entry, question))}`}</AppText>
      )}
      <ErrorLine message={couldShare ? null : NO_SHARE_SHEET} />
    </RecordCard>
  );
}
