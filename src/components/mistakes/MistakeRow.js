import { useState } from "react";
import { StyleSheet } from "react-native";
import { formatDay, joinUnits, pluralise } from "@/domain/format";
import { masteryProgress } from "@/domain/mistakes";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { colors, effects, radius, space } from "@/theme";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";
import { MistakeDetails } from "./MistakeDetails";
import { SwipeToRemove } from "./SwipeToRemove";

const historyOf = ({ neededHelp, wrongCount, lastAttemptAt }) =>
  [
    neededHelp && "Needed help",
    wrongCount > 0 && `Wrong ${pluralise(wrongCount, "time")}`,
    `last tried ${formatDay(lastAttemptAt)}`,
  ]
    .filter(Boolean)
    .join(" · ");

/** One press target, which opens the whole question, its actions and its working. */
export function MistakeRow({ mistake, question, onRemove, onTryAlike }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const remove = () => onRemove(question.id);
  const isOpen = mistake.status === "open";
  return (
    <SwipeToRemove testID="mistake" onRemove={remove} style={styles.row}>
      <Touchable
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.summary}
      >
        <AppText variant="badge" tone={isOpen ? "primary" : "correct"}>
          {`${TYPE_NAMES[question.type]} · ${isOpen ? "Open" : "Mastered"} · ${masteryProgress(mistake)}`}
        </AppText>
        <AppText numberOfLines={isExpanded ? undefined : 2} style={styles.prompt}>
          {joinUnits(question.prompt)}
        </AppText>
        <AppText variant="hint">{historyOf(mistake)}</AppText>
      </Touchable>
      {isExpanded && (
        <MistakeDetails
          mistake={mistake}
          question={question}
          onRemove={remove}
          onTryAlike={() => onTryAlike(question)}
        />
      )}
    </SwipeToRemove>
  );
}

const styles = StyleSheet.create({
  row: { ...effects.shadow, borderRadius: radius.card, backgroundColor: colors.card },
  summary: { gap: space.xxs, paddingHorizontal: space.lg, paddingVertical: space.sm },
  prompt: { color: colors.text },
});
