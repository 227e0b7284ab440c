import { router } from "expo-router";
import { useSelector } from "react-redux";
import { QuestionPicker } from "@/components/feedback/QuestionPicker";
import { Screen } from "@/components/Screen";
import { TitleBar } from "@/components/TitleBar";
import { goBackOr } from "@/services/navigation.service";
import { selectQuestions } from "@/store/selectors";

const link = (question) => router.dismissTo({ pathname: "/feedback", params: { question } });

export default function LinkQuestionScreen() {
  const questions = useSelector(selectQuestions);
  return (
    <Screen>
      <TitleBar title="Link a question" onBack={() => goBackOr("/feedback")} />
      <QuestionPicker questions={questions} onPick={link} />
    </Screen>
  );
}
