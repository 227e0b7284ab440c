import { StyleSheet, View } from "react-native";
import { pluralise } from "@/domain/format";
import { SOURCE_NAMES, UNKNOWN_NAMES } from "@/domain/questionTypes";
import { space } from "@/theme";
import { AppText } from "../AppText";
import { Chips } from "../Choices";

const FILTER_GROUPS = [
  ["status", "Status", { open: "Open", mastered: "Mastered", all: "Any status" }],
  ["type", "Type", { mixed: "All types", ...UNKNOWN_NAMES }],
  [
    "source",
    "Source",
    { both: "All sources", bank: SOURCE_NAMES.bank, custom: SOURCE_NAMES.custom },
  ],
];

export function MistakeFilters({ filter, onChange, matchCount }) {
  return (
    <View style={styles.filters}>
      {FILTER_GROUPS.map(([key, label, options]) => (
        <Chips
          key={key}
          label={label}
          options={options}
          value={filter[key]}
          onChange={(value) => onChange({ ...filter, [key]: value })}
        />
      ))}
      {matchCount > 0 && (
        <AppText variant="hint" aria-live="polite">
          {`${pluralise(matchCount, "mistake")}, newest first`}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filters: { gap: space.sm } });
