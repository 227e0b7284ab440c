import { useState } from "react";
import { convertDistance, deriveScale, scaleInWords } from "@/domain/converter";
import { formatAnswer } from "@/domain/solve";
import { distancesOf, useDistanceField, useNumberField } from "./useNumberField";

const useMapAndReal = () => ({
  map: useDistanceField({ initialUnit: "cm", isLive: true }),
  real: useDistanceField({ initialUnit: "km", isLive: true }),
});

/** One distance, on the map or on the ground, and its conversion by a scale that may be null. */
function useKnownDistance(scale) {
  const [known, setKnown] = useState("map");
  const field = useMapAndReal()[known];
  const { value, unit } = field;
  const result = scale && value ? convertDistance({ ...scale, known, value, unit }) : null;
  return { known, setKnown, field, result };
}

export function useNumericConverter() {
  const scale = useNumberField({ limits: "wholeScale", isLive: true });
  const distance = useKnownDistance(scale.value ? { scaleDenominator: scale.value } : null);
  return { scale, distance, result: distance.result };
}

export function useBarConverter() {
  const { map: segment, real } = useMapAndReal();
  const scaleKey = distancesOf(segment, real);
  const { solution, error } = scaleKey ? deriveScale(scaleKey) : {};
  const distance = useKnownDistance(solution && { scaleKey, scaleGivenAs: "bar" });
  const fields = { segment, real, distance, error };
  if (!solution || distance.field.error) return { ...fields, result: null };

  const words = scaleInWords(solution);
  const result = distance.result
    ? { ...distance.result, scaleLine: `Scale ${formatAnswer(solution)}. ${words}` }
    : { solution, alsoWrittenAs: [words] };
  return { ...fields, result };
}
