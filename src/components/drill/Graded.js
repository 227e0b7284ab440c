import { useEffect, useMemo, useRef, useState } from "react";
import { Platform } from "react-native";
import { mistakeNote } from "@/domain/mistakes";
import { reviewAnswer } from "@/domain/teaching/review";
import { Button } from "../Button";
import { ButtonRow } from "../ButtonRow";
import { Card } from "../Card";
import { moveFocus } from "../focus/device";
import { Prompt } from "../Prompt";
import { Body, Footer } from "../Screen";
import { Working } from "../working/Working";
import { Verdict } from "./Verdict";

export function Graded({ question, attempt, mistake, onNext, onTryAlike, onReport }) {
  const review = useMemo(() => reviewAnswer(question, attempt.answeredValue), [question, attempt]);
  const [lookCount, setLookCount] = useState(0);
  const note = mistakeNote(mistake);
  const verdict = useRef(null);
  const next = useRef(null);
  // In a browser, Enter then moves on. A phone's screen reader starts at the top.
  useEffect(() => moveFocus((Platform.OS === "web" ? next : verdict).current), []);

  return (
    <>
      <Body>
        <Verdict
          titleRef={verdict}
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
        <ButtonRow>
          {note && <Button kind="tinted" title="Try one like it" onPress={onTryAlike} />}
          <Button ref={next} title="Next" onPress={onNext} />
        </ButtonRow>
      </Footer>
    </>
  );
}
