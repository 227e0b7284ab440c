import { useState } from "react";
import { AppText } from "@/components/AppText";
import { Card } from "@/components/Card";
import { Segments } from "@/components/Choices";
import { ConversionResult } from "@/components/convert/ConversionResult";
import { Expander } from "@/components/Expander";
import { TitleBar } from "@/components/TitleBar";
import { DistanceField, NumberField } from "@/components/NumberField";
import { Body, Screen } from "@/components/Screen";
import { Steps } from "@/components/working/Steps";
import { meaningOf } from "@/domain/teaching/wording";
import { useBarConverter, useNumericConverter } from "@/hooks/useConverter";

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

function NumericFields({ scale, distance, result }) {
  return (
    <Card>
      <NumberField testID="scale-input" label="Scale" field={scale} />
      <KnownDistance {...distance} label="The distance you know" />
      <ConversionResult result={result} />
    </Card>
  );
}

/** The result sits between the two parts, so that it fits above a keyboard with either. */
function BarFields({ segment, real, distance, error, result }) {
  return (
    <Card>
      <AppText variant="hint">
        This also takes a scale in words, or any two matching distances.
      </AppText>
      <DistanceField testID="segment-input" label="Bar segment length" field={segment} />
      <DistanceField testID="represents-input" label="Real distance it stands for" field={real} />
      <ConversionResult result={result} error={error} />
      <KnownDistance {...distance} showLabel label="A distance you know (optional)" />
    </Card>
  );
}

export default function ConvertScreen() {
  const [mode, setMode] = useState("numeric");
  const [showsSteps, setShowsSteps] = useState(false);
  const numeric = useNumericConverter();
  const bar = useBarConverter();
  const { result } = mode === "numeric" ? numeric : bar;

  return (
    <Screen>
      <TitleBar title="Convert" />
      <Body hasFields>
        <Segments label="Kind of scale" options={MODES} value={mode} onChange={setMode} />
        {mode === "numeric" ? <NumericFields {...numeric} /> : <BarFields {...bar} />}
        {result && (
          <Card>
            <Expander subject="steps" isOpen={showsSteps} onToggle={setShowsSteps}>
              <AppText>{meaningOf(result.solution)}</AppText>
              <Steps solution={result.solution} />
            </Expander>
          </Card>
        )}
      </Body>
    </Screen>
  );
}
