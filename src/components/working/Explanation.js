import { useState } from "react";
import { QuestionPicture } from "../QuestionPicture";
import { AnswerReview } from "./AnswerReview";
import { Working } from "./Working";

/** A past answer, opened from a list: its picture, the right answer, the slip and the working. */
export function Explanation({ review, givenLabel }) {
  const [lookCount, setLookCount] = useState(0);
  return (
    <>
      <QuestionPicture question={review.solution.problem} />
      <AnswerReview
        review={review}
        givenLabel={givenLabel}
        onLook={() => setLookCount(lookCount + 1)}
      />
      <Working {...review} lookCount={lookCount} />
    </>
  );
}
