import { composeQuestion } from "@/domain/customQuestion";
import { moveOn, startPractice, startRedo, submitAnswer } from "@/store/drillActions";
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
import { memoryStorage } from "../support/memoryStorage";
import { customQuestion, toStored } from "../support/records";
import { launchApp, passTime } from "./launchApp";

const MIXED_FIVE = { type: "mixed", source: "bank", length: 5 };

const withOwnQuestion = () =>
  launchApp(memoryStorage(toStored({ customQuestions: [customQuestion()] })));

async function answerAlone(app, id, isRight) {
  await app.run(startRedo([id], "mixed"));
  await app.answer(isRight);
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
  expect(app.drill().index).toBe(0);

  passTime(400);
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
  expect(app.select(selectTally).findReal).toEqual({ answered: 2, correct: 1 });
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
  expect(reopened.select(selectTally).mixed).toEqual({ answered: 1, correct: 1 });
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
