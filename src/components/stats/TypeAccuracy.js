import { View } from "react-native";
import { DRILL_TYPES, TYPE_NAMES } from "@/domain/questionTypes";
import { accuracyPercent, accuracyTone, countsText, TARGET_PERCENT } from "@/domain/statistics";
import { layout } from "@/theme";
import { AppText, Heading } from "../AppText";
import { Card } from "../Card";
import { Meter } from "../Meter";

function TypeBar({ name, score }) {
  const percent = accuracyPercent(score);
  return (
    <View style={layout.tight}>
      <View style={[layout.wrap, layout.spread]}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="hint">
          {score.answered ? `${percent}% · ${countsText(score)}` : "not tried yet"}
        </AppText>
      </View>
      <Meter
        label={`${name} accuracy`}
        percent={percent}
        target={TARGET_PERCENT}
        tone={accuracyTone(score)}
      />
    </View>
  );
}

export function TypeAccuracy({ tally }) {
  return (
    <Card>
      <Heading>Accuracy by type</Heading>
      {DRILL_TYPES.map((type) => (
        <TypeBar key={type} name={TYPE_NAMES[type]} score={tally[type]} />
      ))}
      <AppText variant="hint">{`The tick marks ${TARGET_PERCENT}%.`}</AppText>
    </Card>
  );
}
