import { router } from "expo-router";
import { useEffect, useMemo, useRef } from "react";
import { AppText, Heading } from "@/components/AppText";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Deferred } from "@/components/Deferred";
import { PromptCard } from "@/components/drill/PromptCard";
import { Verdict } from "@/components/drill/Verdict";
import { TitleBar } from "@/components/TitleBar";
import { NumberField } from "@/components/NumberField";
import { Meter } from "@/components/Meter";
import { Body, Footer, Screen } from "@/components/Screen";
import { Working } from "@/components/working/Working";
import { pluralise } from "@/domain/format";
import { mistakeNote } from "@/domain/mistakes";
import { unitOfAnswer } from "@/domain/questionTypes";
import { reviewAnswer } from "@/domain/teaching/review";
import { useDrill } from "@/hooks/useDrill";
import { useNumberField } from "@/hooks/useNumberField";
import { useSettled } from "@/hooks/useSettled";
import { useStopwatch } from "@/hooks/useStopwatch";

function Asking({ session, question, number, isShortPool, submit }) {
  const field = useNumberField({ unit: unitOfAnswer(question) });
  const elapsedMs = useStopwatch();
  const isSettled = useSettled();
  const body = useRef(null);
  // The first tap or Enter on a blank field may be the tail of a double tap on Next.
  const isWaiting = !isSettled && !field.text;
  const submitIfValid = () => (field.value ? submit(field.value, elapsedMs()) : field.demand());
  // The keyboard or a message may push the field out of view on a small phone.
  const showField = () => body.current?.scrollToEnd({ animated: false });
  return (
    <>
      <Body ref={body} onLayout={showField} onContentSizeChange={showField}>
        {isShortPool && number === 1 && (
          <AppText variant="label" tone="warning">
            {`This session uses the whole pool: ${pluralise(session.length, "question")}.`}
          </AppText>
        )}
        <PromptCard question={question}>
          <NumberField
            testID="answer-input"
            label="Your answer"
            field={field}
            autoFocus
            blurOnSubmit={false}
            onSubmitEditing={isWaiting ? undefined : submitIfValid}
          />
        </PromptCard>
      </Body>
      <Footer>
        <Button title="Submit" waiting={isWaiting} onPress={submitIfValid} />
      </Footer>
    </>
  );
}

function NextButton({ onPress }) {
  const button = useRef(null);
  const isSettled = useSettled();

  useEffect(() => {
    // With the focus here, Enter moves on.
    if (isSettled) button.current.focus();
  }, [isSettled]);
  return <Button ref={button} title="Next" waiting={!isSettled} onPress={onPress} />;
}

function Graded({ question, attempt, mistake, next }) {
  const review = useMemo(() => reviewAnswer(question, attempt.answeredValue), [question, attempt]);
  return (
    <>
      <Body>
        <Verdict review={review} mistakeNote={mistakeNote(mistake)} />
        <PromptCard question={question} isAnswered />
        <Deferred>
          <Card>
            <Heading>Working</Heading>
            <Working {...review} />
          </Card>
          <Button
            kind="plain"
            icon="flag-outline"
            title="Report this question"
            onPress={() =>
              router.navigate({ pathname: "/feedback", params: { question: question.id } })
            }
          />
        </Deferred>
      </Body>
      <Footer>
        <NextButton onPress={next} />
      </Footer>
    </>
  );
}

export default function DrillScreen() {
  const drill = useDrill();
  if (!drill) return null;
  const { session, number, attempt } = drill;
  return (
    <Screen>
      <TitleBar
        title={`Question ${number} of ${session.length}`}
        backLabel="Quit"
        backIcon="close"
        onBack={drill.quit}
      />
      <Meter label="Session progress" percent={(session.answeredCount / session.length) * 100} />
      {attempt ? <Graded {...drill} /> : <Asking key={number} {...drill} />}
    </Screen>
  );
}
