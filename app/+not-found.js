import { ProblemScreen } from "@/components/shell/ProblemScreen";
import { backToPractice } from "@/services/navigation.service";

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
