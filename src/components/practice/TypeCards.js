import { StyleSheet, View } from "react-native";
import { pluralise } from "@/domain/format";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { accuracyPercent } from "@/domain/statistics";
import { space } from "@/theme";
import { OptionCard } from "../OptionCard";

const ICONS = {
  findScale: "resize-outline",
  findMap: "map-outline",
  findReal: "trail-sign-outline",
  mixed: "shuffle-outline",
};

export function TypeCards({ value, onChange, bankCounts, tally }) {
  return (
    <View role="radiogroup" aria-label="Question type" style={styles.cards}>
      {Object.entries(TYPE_NAMES).map(([type, name]) => {
        const score = tally[type];
        const accuracy = score.answered ? `${accuracyPercent(score)}% correct` : "not tried yet";
        return (
          <OptionCard
            key={type}
            icon={ICONS[type]}
            title={name}
            hint={`${pluralise(bankCounts[type], "question")} · ${accuracy}`}
            isChosen={type === value}
            onPress={() => onChange(type)}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({ cards: { gap: space.sm } });
