import { joinUnits } from "@/domain/format";
import { routeBetween } from "@/domain/map/geometry";
import { AppText } from "../AppText";
import { Drawing } from "../map/Drawing";
import { Place, Route } from "../map/Route";

const [START, LENGTH] = [1, 4.5];
const END = START + LENGTH;
const ROUTE = routeBetween([70, 30], [178, 30], LENGTH);

export function RulerExample() {
  return (
    <>
      <Drawing
        height={74}
        label={`A ruler, with Home at the ${START} cm mark and School at the ${END} cm mark.`}
      >
        <Route route={ROUTE} rulerStart={START} />
        <Place name="Home" {...ROUTE.near} />
        <Place name="School" {...ROUTE.far} />
      </Drawing>
      <AppText>
        {joinUnits(
          `Read the ruler at both ends. Its short marks are half centimetres. Take the first mark from the second: ${END} − ${START} = ${LENGTH} cm.`,
        )}
      </AppText>
    </>
  );
}
