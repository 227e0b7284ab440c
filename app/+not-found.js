import { ProblemScreen } from "@/components/shell/ProblemScreen";
import { backToPractice } from "@/hooks/navigation";

export default function NotFoundScreen() {
  return (
    <ProblemScreen
      title="This page is off the map"
      hint="There is nothing at this address."
      action="Back to Practice"
      onAction={backToPractice}
    />
  );
}
