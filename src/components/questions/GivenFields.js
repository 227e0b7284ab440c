import { Segments } from "../Choices";
import { DistanceField, NumberField, UnitPicker } from "../NumberField";

const SCALE_FORMS = { ratio: "1:N", words: "In words" };

const MapField = ({ field }) => (
  <DistanceField testID="map-input" label="Map distance" field={field} />
);

const RealField = ({ field }) => (
  <DistanceField testID="real-input" label="Real distance" field={field} />
);

export function BothDistances({ map, real }) {
  return (
    <>
      <MapField field={map} />
      <RealField field={real} />
    </>
  );
}

/** An exercise as a book prints it. Of the unknown distance, only the unit is asked for. */
export function ScaleAndDistance({ type, scaleForm, scale, keyMap, keyReal, map, real, onChoose }) {
  const unknown = type === "findMap" ? map : real;
  // Its hidden number belongs to the old unit.
  function setUnit(unit) {
    unknown.setUnit(unit);
    unknown.setText("");
  }
  return (
    <>
      <Segments
        showLabel
        label="The scale is written"
        options={SCALE_FORMS}
        value={scaleForm}
        onChange={(form) => onChoose({ scaleForm: form })}
      />
      {scaleForm === "ratio" ? (
        <NumberField testID="editor-scale-input" label="Scale" field={scale} />
      ) : (
        <>
          <DistanceField testID="key-map-input" label="Scale: on the map" field={keyMap} />
          <DistanceField testID="key-real-input" label="Scale: on the ground" field={keyReal} />
        </>
      )}
      {type === "findMap" ? <RealField field={real} /> : <MapField field={map} />}
      <UnitPicker showLabel label="Answer unit" field={{ unit: unknown.unit, setUnit }} />
    </>
  );
}
