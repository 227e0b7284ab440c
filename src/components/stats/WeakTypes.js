import { StyleSheet, View } from "react-native";
import { TYPE_NAMES } from "@/domain/questionTypes";
import { accuracyText, findWeakTypes } from "@/domain/statistics";
import { layout } from "@/theme";
import { AppText, Heading } from "../AppText";
import { Button } from "../Button";
import { Card, TintedBox } from "../Card";

export function WeakTypes({ tally, onPractise }) {
  const weakTypes = findWeakTypes(tally);
  if (weakTypes.length === 0) return null;
  return (
    <Card>
      <Heading>Weak types</Heading>
      {weakTypes.map((score) => (
        <TintedBox key={score.type} testID="weak-type" tone="warning" style={styles.row}>
          <View style={layout.shrink}>
            <AppText variant="strong">{TYPE_NAMES[score.type]}</AppText>
            <AppText variant="label" tone="warning">
              {accuracyText(score)}
            </AppText>
          </View>
          <Button
            title="Practise"
            aria-label={`Practise ${TYPE_NAMES[score.type]}`}
            onPress={() => onPractise(score.type)}
          />
        </TintedBox>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ row: { ...layout.wrap, ...layout.spread } });
