import { parsePage } from "@/domain/records/parse";
import { solveQuestion } from "@/domain/solve";
import { startPractice, startRedo } from "@/store/startActions";
import { saveFeedback } from "@/store/recordActions";
import { launch, writeUnsaved } from "@/store/saving";
import {
  selectLastLength,
  selectMistakeRows,
  selectOpenMistakeCount,
  selectSessionHistory,
  selectTally,
} from "@/store/selectors";
import withHelp from "../fixtures/v1-help.json";
import releasedV1 from "../fixtures/v1.json";
import { memoryStorage } from "../support/memoryStorage";
import {
  customQuestion,
  history,
  mistakeOn,
  PREFIX,
  storedList,
  toStored,
} from "../support/records";
import { launchApp } from "./launchApp";

const KB = 1024;
const { attempts } = history({ answers: 3 });
const attemptsText = JSON.stringify(attempts);

async function answerOne(app) {
  await app.run(startRedo(["b-r1"], "mixed"));
  await app.answer(false);
}

const keptAside = (storage) =>
  [...storage.values].filter(([key]) => key.includes(":damaged:")).map(([, text]) => text);

// Never edit a fixture: it stands for what users already have.
test("data stored by format v1 loads whole", async () => {
  const storage = memoryStorage(releasedV1);
  const app = await launchApp(storage);
  for (const list of ["attempts", "sessions", "mistakes", "customQuestions", "feedback"]) {
    expect(app.list(list).length).toBeGreaterThan(0);
    expect(app.list(list)).toEqual(storedList(releasedV1, list));
  }
  expect(app.select(selectMistakeRows)).toHaveLength(app.list("mistakes").length);
  expect(app.list("attempts")).toHaveLength(112);
  expect(app.select(selectTally).mixed).toEqual({ answered: 12, correct: 9, helped: 0 });
  expect(app.select(selectSessionHistory).completedCount).toBe(4);
  expect(app.select(selectLastLength)).toBe(5);
  expect(storage.dump()).toEqual(releasedV1);
});

test("data with help, scales in words and reported questions loads whole", async () => {
  const storage = memoryStorage(withHelp);
  const app = await launchApp(storage);
  for (const list of ["attempts", "sessions", "mistakes", "customQuestions", "feedback"]) {
    expect(app.list(list)).toEqual(storedList(withHelp, list));
  }
  expect(app.select(selectTally).mixed).toEqual({ answered: 8, correct: 4, helped: 2 });
  expect(app.select(selectMistakeRows)).toHaveLength(4);
  const answers = app.list("customQuestions").map((question) => solveQuestion(question).shown);
  expect(answers.map(Number)).toEqual([25.56, 207]);
  expect(storage.dump()).toEqual(withHelp);
});

test("a fresh launch writes nothing", async () => {
  const storage = memoryStorage();
  await launchApp(storage);
  expect(storage.writes).toEqual([]);
});

test.each(["attempts", "attempts:1", "settings", "journal"])(
  "a failed read of %s writes nothing, and can be retried",
  async (key) => {
    const storage = memoryStorage(toStored(history({ answers: 150 })));
    storage.unreadableKey = PREFIX + key;
    const app = await launchApp(storage);
    expect([app.status().phase, storage.writes]).toEqual(["unreadable", []]);

    storage.unreadableKey = null;
    await app.run(launch());
    expect([app.status().phase, app.list("attempts").length]).toEqual(["ready", 150]);
  },
);

test.each([
  ["torn JSON", "attempts", attemptsText.slice(0, -20), 2],
  ["no JSON", "attempts", "", 0],
  ["the wrong shape", "attempts", '{"a":1}', 0],
  ["null", "attempts", "null", 0],
  ["bad records", "attempts", JSON.stringify([null, ...attempts, { id: 4 }, "x"]), 3],
  [
    "a bad date",
    "mistakes",
    JSON.stringify([mistakeOn(customQuestion(), { lastAttemptAt: "?" })]),
    3,
  ],
  ["a zero distance", "customQuestions", JSON.stringify([customQuestion({ mapValue: 0 })]), 3],
  ["a bad setting", "settings", '{"lastSessionLength":"many"}', 3],
  ["a bad edit", "journal", '{"edits":[{"list":"attempts","put":1}]}', 3],
])("%s in %s is kept aside once, and the rest loads", async (_, key, text, goodAttempts) => {
  const storage = memoryStorage({ [`${PREFIX}attempts`]: attemptsText, [PREFIX + key]: text });
  const app = await launchApp(storage);
  expect(app.status().damage).toBe("keptAside");
  expect(app.list("attempts")).toEqual(attempts.slice(0, goodAttempts));

  await answerOne(app);
  const reopened = await launchApp(storage);
  expect(reopened.status().damage).toBeNull();
  expect(reopened.list("attempts")).toHaveLength(goodAttempts + 1);
  expect(keptAside(storage)).toEqual([text]);
});

test("a damaged value is replaced only once it is aside, and never replaces an earlier one", async () => {
  const key = `${PREFIX}attempts`;
  const storage = Object.assign(memoryStorage({ [key]: "first" }), { writesLeft: 0 });
  const app = await launchApp(storage);
  await answerOne(app);
  expect([storage.dump(), app.status().damage]).toEqual([{ [key]: "first" }, "found"]);

  storage.writesLeft = Infinity;
  await app.run(writeUnsaved());
  expect(app.status().damage).toBe("keptAside");
  storage.values.set(key, "second");
  await launchApp(storage);
  expect(keptAside(storage)).toEqual(["first", "second"]);
});

test.each([
  [[":2", ":3"], 800],
  [["", ":1", ":2", ":3", ":4", ":5", ":6", ":7", ":8"], 100],
])("missing pages %j hide no others, and are reported once", async (pages, intact) => {
  const storage = memoryStorage(toStored(history({ answers: 1000 })));
  for (const page of pages) storage.values.delete(`${PREFIX}attempts${page}`);
  for (const damage of ["missing", null]) {
    const app = await launchApp(storage);
    expect([app.list("attempts").length, app.status().damage]).toEqual([intact, damage]);
  }
  expect(keptAside(storage)).toEqual([]);
});

test("one bad character anywhere in a page costs at most its own record", () => {
  const scaleKey = { mapValue: 2, mapUnit: "cm", realValue: 1, realUnit: "km" };
  const questions = ["plain", '"},{"id":"x"} \\', "ends in },{"].map((note, index) =>
    customQuestion({ id: `q${index}`, scaleGivenAs: "words", scaleKey, note }),
  );
  const text = JSON.stringify(questions);
  for (let at = 0; at < text.length; at += 1) {
    for (const bad of ['"', "{", "}", "\\", "\0", ""]) {
      const { value } = parsePage("customQuestions", text.slice(0, at) + bad + text.slice(at + 1));
      const loaded = JSON.stringify(value);
      const lost = questions.filter((question) => !loaded.includes(JSON.stringify(question)));
      expect(lost.length).toBeLessThanOrEqual(1);
    }
  }
});

test("a bad character in the 80th answer of a page leaves the other 99", async () => {
  const page = JSON.stringify(history({ answers: 100 }).attempts);
  const storage = memoryStorage({
    [`${PREFIX}attempts`]: page.replace('a00000079"', "a00000079?"),
  });
  expect((await launchApp(storage)).list("attempts")).toHaveLength(99);
});

test("a mistake whose question is gone is neither listed nor counted", async () => {
  const app = await launchApp(memoryStorage(toStored({ mistakes: [mistakeOn(customQuestion())] })));
  expect([app.select(selectMistakeRows), app.select(selectOpenMistakeCount)]).toEqual([[], 0]);
});

test("a whole list under its plain key loads, and is not rewritten", async () => {
  const whole = JSON.stringify(history({ answers: 5000 }).attempts);
  const storage = memoryStorage({ [`${PREFIX}attempts`]: whole });
  await answerOne(await launchApp(storage));
  expect(storage.values.get(`${PREFIX}attempts`)).toBe(whole);
  expect((await launchApp(storage)).list("attempts")).toHaveLength(5001);
});

test("20,000 answers survive Android's read limit, and each writes little", async () => {
  const storage = memoryStorage();
  const app = await launchApp(storage);
  let largestAnswer = 0;
  let largestValue = 0;
  for (let count = 0; count < 20000; count += 1) {
    if (count % 20 === 0)
      await app.run(startPractice({ type: "mixed", source: "bank", length: 20 }));
    storage.writes = [];
    await app.answer(count % 50 !== 0);
    const sizes = storage.writes.map(({ bytes }) => bytes);
    largestAnswer = Math.max(
      largestAnswer,
      sizes.reduce((total, bytes) => total + bytes),
    );
    largestValue = Math.max(largestValue, ...sizes);
  }
  expect(largestAnswer).toBeLessThanOrEqual(64 * KB);
  expect(largestValue).toBeLessThanOrEqual(512 * KB);

  const reopened = await launchApp(storage);
  expect(reopened.select(selectTally).mixed).toEqual({
    answered: 20000,
    correct: 19600,
    helped: 0,
  });
  expect(reopened.select(selectSessionHistory).completedCount).toBe(1000);

  storage.values.set("one list", JSON.stringify(reopened.list("attempts")));
  await expect(storage.get("one list")).rejects.toThrow("Row too big");
});

test("the longest feedback stays within 512 KB a value", async () => {
  const storage = memoryStorage();
  const app = await launchApp(storage);
  for (let count = 0; count < 120; count += 1) {
    await app.run(saveFeedback({ id: `f${count}`, category: "bug", text: "\u0001".repeat(1000) }));
  }
  expect(Math.max(...storage.writes.map(({ bytes }) => bytes))).toBeLessThanOrEqual(512 * KB);
});
