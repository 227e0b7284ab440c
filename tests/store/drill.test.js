import { composeQuestion } from "@/domain/customQuestion";
import { moveOn, moveOnToAlike, submitAnswer } from "@/store/drillActions";
import {
  deleteCustomQuestion,
  removeMistake,
  resetStatistics,
  saveQuestion,
} from "@/store/recordActions";
import {
  selectLastLength,
  selectMistakeRows,
  selectSessionHistory,
  selectTally,
} from "@/store/selectors";
import { startAlike, startPractice, startRedo } from "@/store/startActions";
import { memoryStorage } from "../support/memoryStorage";
import { exercise } from "../support/questions";
import { bank, customQuestion, mistakeOn, toStored } from "../support/records";
import { launchApp } from "./launchApp";

const MIXED_FIVE = { type: "mixed", source: "bank", length: 5 };

const withOwnQuestion = () =>
  launchApp(memoryStorage(toStored({ customQuestions: [customQuestion()] })));

async function answerAlone(app, id, isRight, isHelped) {
  await app.run(startRedo([id], "mixed"));
  await app.answer(isRight, isHelped);
}

const setClock = (iso) =>
  jest.useFakeTimers({ now: new Date(iso), doNotFake: ["setImmediate", "performance"] });

afterEach(() => jest.useRealTimers());

test("double taps start one session, take one answer and skip nothing", async () => {
  const app = await launchApp(memoryStorage());
  const start = () => app.dispatch(startPractice(MIXED_FIVE));
  expect([start(), start()]).toEqual([true, false]);

  const submit = submitAnswer({ questionId: app.question().id, value: 0.07, durationMs: -5 });
  app.dispatch(submit);
  app.dispatch(submit);
  app.dispatch(moveOn());
  app.dispatch(moveOn());
  await app.run(submit);
  expect(app.drill().index).toBe(1);
  expect(app.list("attempts")).toMatchObject([{ durationMs: 0 }]);
  expect(app.list("mistakes")).toMatchObject([{ wrongCount: 1 }]);
});

test("a short pool is used whole, and the chosen length is remembered", async () => {
  const app = await withOwnQuestion();
  expect(await app.run(startPractice({ type: "findMap", source: "custom", length: 5 }))).toBe(
    false,
  );
  await app.run(startPractice({ type: "mixed", source: "custom", length: 20 }));
  await app.answer(true);
  expect(app.list("sessions")).toMatchObject([{ mode: "custom", length: 1, status: "completed" }]);
  expect(app.select(selectLastLength)).toBe(20);
  expect(app.list("mistakes")).toEqual([]);
});

test("a mistake is mastered, reopened, removed and made again", async () => {
  const app = await withOwnQuestion();
  const after = async (isRight) => {
    await answerAlone(app, "own", isRight);
    const [{ status, wrongCount, consecutiveCorrect }] = app.list("mistakes");
    return `${status} ${wrongCount} ${consecutiveCorrect}`;
  };
  expect(await after(false)).toBe("open 1 0");
  expect(await after(true)).toBe("open 1 1");
  expect(await after(false)).toBe("open 2 0");
  expect(await after(true)).toBe("open 2 1");
  expect(await after(true)).toBe("mastered 2 2");
  expect(await after(false)).toBe("open 3 0");
  await app.run(removeMistake("own"));
  expect(await after(false)).toBe("open 1 0");
  expect(app.list("attempts")).toHaveLength(7);
});

test("editing and deleting a question keep its history", async () => {
  const app = await withOwnQuestion();
  await answerAlone(app, "own", false);
  await answerAlone(app, "own", true);
  const typed = { type: "findReal", mapValue: 3, mapUnit: "cm", realValue: 1.5, realUnit: "km" };

  await app.run(saveQuestion("own", { ...composeQuestion(typed).fields, note: "Page 4" }));
  expect(app.list("mistakes")).toMatchObject([{ consecutiveCorrect: 1, questionChanged: false }]);

  await app.run(saveQuestion("own", composeQuestion({ ...typed, type: "findMap" }).fields));
  expect(app.list("mistakes")).toMatchObject([
    { wrongCount: 1, consecutiveCorrect: 0, questionChanged: true },
  ]);
  expect(app.list("customQuestions")).toMatchObject([{ createdAt: customQuestion().createdAt }]);

  await app.run(deleteCustomQuestion("own"));
  expect([app.list("customQuestions"), app.list("mistakes")]).toEqual([[], []]);
  expect(app.select(selectTally).findReal).toEqual({ answered: 2, correct: 1, helped: 0 });
});

test("a session left by a kill is abandoned, and one with no answers is not listed", async () => {
  const storage = memoryStorage();
  const app = await launchApp(storage);
  await app.run(startPractice(MIXED_FIVE));
  await app.quit();
  await app.run(startPractice(MIXED_FIVE));
  await app.answer(true);

  expect((await launchApp(storage)).select(selectSessionHistory)).toMatchObject({
    completedCount: 0,
    recent: [{ status: "abandoned", answeredCount: 1 }],
  });
});

test.each([
  ["back", "2020-01-01", "2019-01-01"],
  ["forward, then back", "2040-01-01", "2027-01-01"],
])("a reset holds when the clock is set %s", async (_, atReset, afterwards) => {
  const storage = memoryStorage();
  const app = await launchApp(storage);
  setClock("2027-06-01");
  await answerAlone(app, "b-r1", false);
  setClock(atReset);
  await app.run(resetStatistics());
  expect(app.select(selectTally).mixed.answered).toBe(0);

  setClock(afterwards);
  await answerAlone(app, "b-r2", true);
  const reopened = await launchApp(storage);
  expect(reopened.select(selectTally).mixed).toEqual({ answered: 1, correct: 1, helped: 0 });
  expect(reopened.select(selectSessionHistory).recent).toMatchObject([{ correctCount: 1 }]);
  expect(reopened.list("attempts")).toHaveLength(2);
});

test("setting the clock back changes no order and makes no time negative", async () => {
  const app = await launchApp(memoryStorage());
  setClock("2027-06-01");
  await answerAlone(app, "b-r1", false);
  await app.run(startRedo(["b-s1"], "findScale"));
  setClock("2020-01-01");
  await app.answer(false);

  expect(app.select(selectMistakeRows).map(({ question }) => question.id)).toEqual([
    "b-s1",
    "b-r1",
  ]);
  const [latest] = app.select(selectSessionHistory).recent;
  expect(latest).toMatchObject({ typeFilter: "findScale", endedAt: latest.startedAt });
});

test("a right answer with help earns nothing, and comes back", async () => {
  const storage = memoryStorage();
  const app = await launchApp(storage);
  const after = async (isRight, isHelped) => {
    await answerAlone(app, "b-r1", isRight, isHelped);
    const [{ status, wrongCount, consecutiveCorrect, neededHelp }] = app.list("mistakes");
    return `${status} ${wrongCount} ${consecutiveCorrect}${neededHelp ? " helped" : ""}`;
  };
  expect(await after(true, true)).toBe("open 0 0 helped");
  expect((await launchApp(storage)).list("mistakes")).toEqual(app.list("mistakes"));
  expect(await after(true, false)).toBe("open 0 1 helped");
  expect(await after(true, true)).toBe("open 0 0 helped");
  expect(await after(false, true)).toBe("open 1 0");
  await after(true, false);
  expect(await after(true, false)).toBe("mastered 1 2");
  expect(await after(true, true)).toBe("open 1 0 helped");

  expect(app.list("attempts")[0]).toMatchObject({ correct: true, helped: true });
  expect(app.list("attempts")[3]).not.toHaveProperty("helped");
  expect(app.list("sessions")[0]).toMatchObject({
    answeredCount: 1,
    correctCount: 0,
    helpedCount: 1,
  });
  expect(app.select(selectTally).mixed).toEqual({ answered: 7, correct: 3, helped: 3 });
});

test("an edit reopens a mastered question only if a number or a unit changes", async () => {
  const question = customQuestion({ type: "findScale", mapValue: 4, realValue: 2 });
  const mistakes = [mistakeOn(question, { status: "mastered", consecutiveCorrect: 2 })];
  const app = await launchApp(memoryStorage(toStored({ customQuestions: [question], mistakes })));

  await app.run(saveQuestion("own", exercise(null, "4 cm", "2 km")));
  expect(app.list("mistakes")).toMatchObject([{ status: "mastered", consecutiveCorrect: 2 }]);
  await app.run(saveQuestion("own", exercise(null, "4 cm", "2000 m")));
  expect(app.list("mistakes")).toMatchObject([{ status: "open", consecutiveCorrect: 0 }]);
});

test.each(["findScale", "findMap", "findReal"])(
  "three sessions of 20 %s questions repeat nothing, across a reset and a restart",
  async (type) => {
    const storage = memoryStorage();
    for (let session = 0; session < 3; session += 1) {
      const app = await launchApp(storage);
      await app.run(startPractice({ type, source: "bank", length: 20 }));
      for (let count = 0; count < 20; count += 1) await app.answer(count % 3 > 0);
      await app.run(resetStatistics());
    }
    const attempts = (await launchApp(storage)).list("attempts");
    expect(new Set(attempts.map(({ questionId }) => questionId)).size).toBe(60);
  },
);

test("a redo takes the 20 tried longest ago, and says so", async () => {
  const questions = bank.slice(0, 113);
  const mistakes = questions.map((question, index) => mistakeOn(question, { order: 200 - index }));
  const app = await launchApp(memoryStorage(toStored({ mistakes })));
  await app.run(
    startRedo(
      questions.map(({ id }) => id),
      "mixed",
    ),
  );
  expect(new Set(app.drill().questions)).toEqual(new Set(questions.slice(-20)));
  expect(app.drill().notice).toMatch(/takes 20 of the 113/);
});

test("one like it comes next, and a double tap adds only one", async () => {
  const app = await launchApp(memoryStorage());
  await app.run(startPractice({ type: "findMap", source: "bank", length: 5 }));
  const [missed, ...rest] = app.drill().questions;
  await app.grade(false);
  app.dispatch(moveOnToAlike());
  app.dispatch(moveOnToAlike());
  expect(app.drill().questions).toEqual([missed, app.question(), ...rest]);
  expect([missed, ...rest]).not.toContain(app.question());
  for (let count = 0; count < 5; count += 1) await app.answer(true);
  expect(app.list("sessions")).toMatchObject([{ length: 6, correctCount: 5, status: "completed" }]);
});

test("a finished session stays finished if its extra question is left", async () => {
  const app = await launchApp(memoryStorage());
  await app.run(startAlike(bank[0]));
  await app.grade(false);
  app.dispatch(moveOnToAlike());
  await app.quit();
  expect(app.list("sessions")).toMatchObject([{ length: 1, status: "completed" }]);
});

test("feedback stored with no question text keeps it through an edit and a deletion", async () => {
  const question = customQuestion();
  const entry = {
    id: "f",
    category: "bug",
    text: "Odd",
    questionId: "own",
    createdAt: question.createdAt,
  };
  for (const change of [
    saveQuestion("own", exercise(90, "2 cm", "m")),
    deleteCustomQuestion("own"),
  ]) {
    const app = await launchApp(
      memoryStorage(toStored({ customQuestions: [question], feedback: [entry] })),
    );
    await app.run(change);
    expect(app.list("feedback")).toEqual([{ ...entry, questionText: question.prompt }]);
  }
});
