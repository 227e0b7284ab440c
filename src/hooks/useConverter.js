import { useState } from "react";
import { convertDistance, deriveScale, scaleInWords } from "@/domain/converter";
import { distancesOf, useDistanceField, useNumberField } from "./useNumberField";

export function useNumericConverter() {
  const [known, setKnown] = useState("map");
  const scale = useNumberField({ wholeScale: true, isLive: true });
  const fields = {
    map: useDistanceField({ initialUnit: "cm", isLive: true }),
    real: useDistanceField({ initialUnit: "km", isLive: true }),
  };
  const distance = fields[known];
  const { value, unit } = distance;
  const result =
    scale.value && value
      ? convertDistance({ scaleDenominator: scale.value, known, value, unit })
      : null;
  return { scale, known, setKnown, distance, result };
}

export function useBarConverter() {
  const segment = useDistanceField({ initialUnit: "cm", isLive: true });
  const real = useDistanceField({ initialUnit: "km", isLive: true });
  const distances = distancesOf(segment, real);
  const { solution, error } = distances ? deriveScale(distances) : {};
  const result = solution && { solution, alsoWrittenAs: [scaleInWords(solution)] };
  return { segment, real, error, result };
}
