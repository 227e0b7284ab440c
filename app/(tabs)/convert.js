import { useState } from "react";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Segments } from "@/components/Choices";
import { PinnedResult } from "@/components/convert/PinnedResult";
import { ConversionCard } from "@/components/convert/ConversionCard";
import { ErrorLine } from "@/components/ErrorLine";
import { TitleBar } from "@/components/TitleBar";
import { DistanceField, NumberField } from "@/components/NumberField";
import { Body, Screen } from "@/components/Screen";
import { useBarConverter, useNumericConverter } from "@/hooks/useConverter";
import { layout } from "@/theme";

const MODES = { numeric: "Numeric scale", bar: "Bar scale" };
const DISTANCES = { map: "Map distance", real: "Real distance" };

function NumericFields({ scale, known, setKnown, distance }) {
  return (
    <Card>
      <NumberField testID="scale-input" label="Scale" field={scale} />
      <Segments
        label="The distance you know"
        options={DISTANCES}
        value={known}
        onChange={setKnown}
      />
      <DistanceField testID="distance-input" label={DISTANCES[known]} field={distance} />
    </Card>
  );
}

function BarFields({ segment, real, error }) {
  return (
    <Card>
      <DistanceField testID="segment-input" label="Bar segment length" field={segment} />
      <DistanceField testID="represents-input" label="Real distance it stands for" field={real} />
      <ErrorLine message={error} />
    </Card>
  );
}

export default function ConvertScreen() {
  const [mode, setMode] = useState("numeric");
  const numeric = useNumericConverter();
  const bar = useBarConverter();
  const { result } = mode === "numeric" ? numeric : bar;

  return (
    <Screen>
      <TitleBar title="Convert" />
      <Body>
        <Segments label="Kind of scale" options={MODES} value={mode} onChange={setMode} />
        {mode === "numeric" ? <NumericFields {...numeric} /> : <BarFields {...bar} />}
        {result ? (
          <ConversionCard {...result} />
        ) : (
          <AppText variant="hint" style={layout.centred}>
            The result appears here as you type.
          </AppText>
        )}
      </Body>
      <PinnedResult solution={result?.solution} />
    </Screen>
  );
}
