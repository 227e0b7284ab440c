import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { pluralise } from "@/domain/format";
import { DEFAULT_MISTAKE_FILTER } from "@/domain/mistakes";
import { SOURCE_NAMES, UNKNOWN_NAMES } from "@/domain/questionTypes";
import { layout, space } from "@/theme";
import { Chips } from "../Choices";
import { Expander } from "../Expander";
import { SpokenLine } from "../SpokenLine";

const STATUSES = { open: "Open", mastered: "Mastered", all: "Any status" };

const FURTHER_FILTERS = [
  ["type", "Type", { mixed: "All types", ...UNKNOWN_NAMES }],
  [
    "source",
    "Source",
    { both: "All sources", bank: SOURCE_NAMES.bank, custom: SOURCE_NAMES.custom },
  ],
];

/** Status is always there. Type and source fold away, and the count names those in force. */
export function MistakeFilters({ filter, onChange, matchCount }) {
  const [isOpen, setIsOpen] = useState(false);
  const chipsFor = (key) => ({
    value: filter[key],
    onChange: (value) => onChange({ ...filter, [key]: value }),
  });
  const inForce = FURTHER_FILTERS.filter(
    ([key]) => filter[key] !== DEFAULT_MISTAKE_FILTER[key],
  ).map(([key, , options]) => options[filter[key]]);
  return (
    <View>
      <Chips label="Status" options={STATUSES} {...chipsFor("status")} />
      <View style={styles.count}>
        <View style={layout.shrink}>
          <SpokenLine variant="hint">
            {[pluralise(matchCount, "mistake"), ...inForce].join(" · ")}
          </SpokenLine>
        </View>
        <Expander subject="more filters" isOpen={isOpen} onToggle={setIsOpen} />
      </View>
      {isOpen && (
        <View style={styles.further}>
          {FURTHER_FILTERS.map(([key, label, options]) => (
            <Chips key={key} showLabel label={label} options={options} {...chipsFor(key)} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  count: { ...layout.wrap, ...layout.spread, rowGap: 0 },
  further: { gap: space.sm, paddingBottom: space.md },
});
