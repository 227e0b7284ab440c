import { useMemo, useState } from "react";
import { solveQuestion } from "@/domain/solve";
import { checkChoice, checkReply, guideAt, planGuide } from "@/domain/teaching/guide";
import { useNumberField } from "./useNumberField";

/** The help for one question, or null while it is closed. Nothing here is stored. */
export function useGuide(question, isOpen) {
  const plan = useMemo(() => isOpen && planGuide(solveQuestion(question)), [question, isOpen]);
  const [{ replyCount, news }, setProgress] = useState({ replyCount: 0, news: null });
  const [miss, setMiss] = useState(null);
  const view = plan && guideAt(plan, replyCount);
  const current = view?.current;
  const reply = useNumberField({ unit: current?.task?.unit, limits: "none" });
  if (!plan) return null;

  function moveOn(isRight) {
    const lines = current.lines.map(({ text }) => text).join(" ");
    const spoken = isRight ? `That’s right. ${lines}` : lines;
    setProgress({ replyCount: replyCount + 1, news: { isRight, spoken } });
    setMiss(null);
    reply.setText("");
  }
  const settle = (wrong) => (wrong ? setMiss(wrong) : moveOn(true));

  return {
    ...plan,
    ...view,
    news: miss ? null : news,
    miss,
    reply,
    hasReplied: replyCount > 0,
    choose: (operator) => settle(checkChoice(current, operator)),
    fillIn: () => moveOn(false),
    check() {
      if (reply.value) settle(checkReply(plan.solution, current, reply.value));
      else reply.demand();
      reply.focus();
    },
  };
}
