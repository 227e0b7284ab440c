import { formatAnswer } from "@/domain/solve";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Footer } from "../Screen";

/** The keyboard covers the result card, so the answer also shows just above the keyboard. */
export function PinnedResult({ solution }) {
  return (
    <Footer>
      <AppText variant="title" tone="primary" style={layout.centred}>
        {formatAnswer(solution)}
      </AppText>
    </Footer>
  );
}
