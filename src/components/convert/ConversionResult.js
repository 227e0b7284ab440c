import { StyleSheet, View } from "react-native";
import { UNKNOWN_NAMES } from "@/domain/questionTypes";
import { formatAnswer } from "@/domain/solve";
import { layout, sizes, space } from "@/theme";
import { Announced } from "../Announced";
import { AppText } from "../AppText";
import { TintedBox } from "../Card";
import { ErrorLine } from "../ErrorLine";
import { useShownWhileTyping } from "../focus/pane";

function Figures({ solution, alsoWrittenAs, scaleLine }) {
  const name = UNKNOWN_NAMES[solution.problem.type];
  const answer = formatAnswer(solution);
  return (
    <Announced isPolite followsTyping testID="convert-result" message={`${name} ${answer}`}>
      <View style={styles.line}>
        <AppText variant="label">{name}</AppText>
        <AppText variant="figure" tone="primary" style={styles.figure}>
          {answer}
        </AppText>
      </View>
      <View style={styles.line}>
        {alsoWrittenAs.map((text, index) => (
          <AppText key={index} variant="hint" style={styles.figure}>
            {text}
          </AppText>
        ))}
      </View>
      {scaleLine && <AppText variant="hint">{scaleLine}</AppText>}
    </Announced>
  );
}

export function ConversionResult({ result, error }) {
  return (
    <TintedBox {...useShownWhileTyping()} style={styles.box}>
      {result && <Figures {...result} />}
      <ErrorLine message={error} />
      {!result && !error && <AppText variant="hint">The result appears here as you type.</AppText>}
    </TintedBox>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: "center", minHeight: sizes.result, paddingVertical: space.sm },
  figure: { maxWidth: "100%" },
  line: { ...layout.wrap, columnGap: space.md, rowGap: 0 },
});
