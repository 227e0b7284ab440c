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

const explainScale = () => router.navigate("/how-scale-works");

function OpenQuestion({ question, notice, submit, isFirstHelp, onHelp }) {
  const answer = useNumberField({ unit: unitOfAnswer(question), limits: "answer" });
  const [isHelped, setIsHelped] = useState(false);
  const guide = useGuide(question, isHelped, answer.withdrawDemand);
  const submitValue = (value) => submit(value, guide?.helpStep);

  function openHelp() {
    setIsHelped(true);
    answer.withdrawDemand();
    onHelp();
  }
  function submitIfValid() {
    if (answer.value) {
      submitValue(answer.value);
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
      guide={guide && { ...guide, isFirstHelp, explainScale, submit: submitValue }}
      onHelp={openHelp}
      onSubmit={submitIfValid}
    />
  );
}

export default function DrillScreen() {
  const drill = useDrill();
  const [firstHelped, setFirstHelped] = useState(null);
  if (!drill) return null;
  const { question, number, length, answeredCount, attempt } = drill;
  return (
    <Screen>
      <TitleBar
        title={`Question ${number} of ${length}`}
        backLabel="Quit"
        backIcon="close"
        onBack={drill.quit}
      />
      <Meter label="Session progress" percent={(answeredCount / length) * 100} />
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
        <OpenQuestion
          key={number}
          {...drill}
          isFirstHelp={firstHelped === number}
          onHelp={() => setFirstHelped(firstHelped ?? number)}
        />
      )}
    </Screen>
  );
}
