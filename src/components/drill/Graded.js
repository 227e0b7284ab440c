import { useEffect, useRef, useState } from "react";
import { mistakeNote } from "@/domain/mistakes";
import { reviewAnswer } from "@/domain/teaching/review";
import { AppText } from "../AppText";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Card } from "../Card";
import { Prompt } from "../Prompt";
import { Body, Footer } from "../Screen";
import { Working } from "../working/Working";
import { Verdict } from "./Verdict";

export function Graded({ question, attempt, mistake, onNext, onTryAlike, onReport }) {
  const review = reviewAnswer(question, attempt.answeredValue, attempt.helpStep);
  const [lookCount, setLookCount] = useState(0);
  const note = mistakeNote(mistake);
  const next = useRef(null);
  // In a browser, Enter then moves on. On a phone this does nothing, and the verdict keeps the focus.
  useEffect(() => {
    next.current.focus();
  }, []);

  return (
    <>
      <Body>
        <Verdict
          review={review}
          isHelped={attempt.helped}
          mistakeNote={note}
          onLook={() => setLookCount(lookCount + 1)}
        />
        <Card>
          <Prompt testID="question" question={question} />
          <Working {...review} lookCount={lookCount} />
        </Card>
        <Button kind="plain" icon="flag-outline" title="Report this question" onPress={onReport} />
      </Body>
      <Footer>
        {note && mistake.status === "mastered" && (
          <AppText variant="hint">New numbers are the real test.</AppText>
        )}
        <ButtonRow>
          {note && <Button kind="tinted" title="Try one like it" onPress={onTryAlike} />}
          <Button ref={next} title="Next" onPress={onNext} />
        </ButtonRow>
      </Footer>
    </>
  );
}
