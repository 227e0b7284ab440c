import { useState } from "react";
import { solveQuestion } from "@/domain/solve";
import { guideAt, planGuide } from "@/domain/teaching/guide";
import { checkChoice, checkReply } from "@/domain/teaching/replies";
import { useNumberField } from "./useNumberField";

/**
 * The help for one question, or null while it is closed. Nothing here is stored.
 * onReply is called whenever the pupil replies to it.
 */
export function useGuide(question, isOpen, onReply) {
  const plan = isOpen && planGuide(solveQuestion(question));
  const [{ replyCount, news }, setProgress] = useState({ replyCount: 0, news: null });
  const [miss, setMiss] = useState(null);
  const view = plan && guideAt(plan, replyCount);
  const current = view?.current;
  const reply = useNumberField({ unit: current?.task?.unit, limits: "none" });
  if (!plan) return null;

  function say(wrong) {
    setMiss(wrong);
    onReply();
  }
  function type(text) {
    reply.setText(text);
    say(null);
  }
  function moveOn(isRight) {
    const lines = current.lines.filter(({ kind }) => kind !== "tip").map(({ text }) => text);
    const spoken = [...(isRight ? ["That’s right."] : []), ...lines].join(" ");
    setProgress({ replyCount: replyCount + 1, news: { isRight, spoken } });
    type("");
  }
  const settle = (wrong) => (wrong ? say(wrong) : moveOn(true));

  return {
    ...plan,
    ...view,
    replyCount,
    news: miss ? null : news,
    miss,
    reply: { ...reply, setText: type },
    choose: (operator) => settle(checkChoice(current, operator)),
    fillIn: () => moveOn(false),
    check() {
      if (reply.value) settle(checkReply(plan.solution, current, reply.value));
      else reply.demand();
      reply.focus();
    },
  };
}
