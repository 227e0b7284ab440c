import { View } from "react-native";
import { pluralise } from "@/domain/format";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { accuracyText } from "@/domain/statistics";
import { layout } from "@/theme";
import { OptionCard } from "../OptionCard";

const ICONS = {
  findScale: "resize-outline",
  findMap: "map-outline",
  findReal: "trail-sign-outline",
  mixed: "shuffle-outline",
};

export function TypeCards({ value, onChange, bankCounts, tally }) {
  return (
    <View role="radiogroup" aria-label="Question type" style={layout.snug}>
      {Object.entries(TYPE_NAMES).map(([type, name]) => {
        const score = tally[type];
        const accuracy = score.answered ? accuracyText(score) : "not tried yet";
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
