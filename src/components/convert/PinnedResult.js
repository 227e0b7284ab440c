import { formatAnswer } from "@/domain/solve";
import { layout } from "@/theme";
import { AppText } from "../AppText";
import { Footer } from "../Screen";
import { useIsKeyboardOpen } from "../useIsKeyboardOpen";

/** The keyboard covers the result card, so the answer also shows just above the keyboard. */
export function PinnedResult({ solution }) {
  if (!useIsKeyboardOpen() || !solution) return null;
  return (
    <Footer>
      <AppText variant="title" tone="primary" style={layout.centred}>
        {formatAnswer(solution)}
      </AppText>
    </Footer>
  );
}
