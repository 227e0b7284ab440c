import { router } from "expo-router";
import { useState } from "react";
import { Asking } from "@/components/drill/Asking";
import { Graded } from "@/components/drill/Graded";
import { Meter } from "@/components/Meter";
import { Screen } from "@/components/Screen";
import { TitleBar } from "@/components/TitleBar";
import { unitOfAnswer } from "@/domain/questionTypes";
import { useDrill } from "@/hooks/useDrill";
import { useGuide } from "@/hooks/useGuide";
import { useNumberField } from "@/hooks/useNumberField";

const report = ({ id }) => router.navigate({ pathname: "/feedback", params: { question: id } });

function OpenQuestion({ question, notice, submit }) {
  const answer = useNumberField({ unit: unitOfAnswer(question), limits: "answer" });
  const [isHelped, setIsHelped] = useState(false);
  const guide = useGuide(question, isHelped);

  function submitIfValid() {
    if (answer.value) {
      submit(answer.value, isHelped);
    } else {
      answer.demand();
      answer.focus();
    }
  }
  return (
    <Asking
      question={question}
      notice={notice}
      answer={answer}
      guide={guide}
      onHelp={() => setIsHelped(true)}
      onSubmit={submitIfValid}
    />
  );
}

export default function DrillScreen() {
  const drill = useDrill();
  if (!drill) return null;
  const { session, question, number, attempt } = drill;
  return (
    <Screen>
      <TitleBar
        title={`Question ${number} of ${session.length}`}
        backLabel="Quit"
        backIcon="close"
        onBack={drill.quit}
      />
      <Meter label="Session progress" percent={(session.answeredCount / session.length) * 100} />
      {attempt ? (
        <Graded
          question={question}
          attempt={attempt}
          mistake={drill.mistake}
          onNext={drill.next}
          onTryAlike={drill.tryAlike}
          onReport={() => report(question)}
        />
      ) : (
        <OpenQuestion key={number} {...drill} />
      )}
    </Screen>
  );
}
