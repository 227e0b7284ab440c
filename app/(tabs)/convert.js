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
import { useIsKeyboardOpen } from "@/hooks/useIsKeyboardOpen";
import { layout } from "@/theme";

const MODES = { numeric: "Numeric scale", bar: "Bar scale" };
const DISTANCES = { map: "Map distance", real: "Real distance" };

function KnownDistance({ known, setKnown, field, label, showLabel }) {
  return (
    <>
      <Segments
        label={label}
        showLabel={showLabel}
        options={DISTANCES}
        value={known}
        onChange={setKnown}
      />
      <DistanceField testID="distance-input" label={DISTANCES[known]} field={field} />
    </>
  );
}

function NumericFields({ scale, distance }) {
  return (
    <Card>
      <NumberField testID="scale-input" label="Scale" field={scale} />
      <KnownDistance {...distance} label="The distance you know" />
    </Card>
  );
}

function BarFields({ segment, real, distance, error }) {
  return (
    <Card>
      <AppText variant="hint">
        This also takes a scale in words, or any two matching distances.
      </AppText>
      <DistanceField testID="segment-input" label="Bar segment length" field={segment} />
      <DistanceField testID="represents-input" label="Real distance it stands for" field={real} />
      <ErrorLine message={error} />
      <KnownDistance {...distance} showLabel label="A distance you know (optional)" />
    </Card>
  );
}

export default function ConvertScreen() {
  const [mode, setMode] = useState("numeric");
  const [showsSteps, setShowsSteps] = useState(false);
  const isKeyboardOpen = useIsKeyboardOpen();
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
          <ConversionCard {...result} showsSteps={showsSteps} onToggleSteps={setShowsSteps} />
        ) : (
          <AppText variant="hint" style={layout.centred}>
            The result appears here as you type.
          </AppText>
        )}
      </Body>
      {isKeyboardOpen && result && <PinnedResult solution={result.solution} />}
    </Screen>
  );
}
