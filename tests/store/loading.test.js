import { startPractice, startRedo } from "@/store/drillActions";
import { saveFeedback } from "@/store/recordActions";
import { launch, writeUnsaved } from "@/store/saving";
import {
  selectLastLength,
  selectMistakeRows,
  selectOpenMistakeCount,
  selectSessionHistory,
  selectTally,
} from "@/store/selectors";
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

// Never edit the fixture: it stands for what users already have.
test("data stored by format v1 loads whole", async () => {
  const storage = memoryStorage(releasedV1);
  const app = await launchApp(storage);
  for (const list of ["attempts", "sessions", "mistakes", "customQuestions", "feedback"]) {
    expect(app.list(list).length).toBeGreaterThan(0);
    expect(app.list(list)).toEqual(storedList(releasedV1, list));
  }
  expect(app.select(selectMistakeRows)).toHaveLength(app.list("mistakes").length);
  expect(app.list("attempts")).toHaveLength(112);
  expect(app.select(selectTally).mixed).toEqual({ answered: 12, correct: 9 });
  expect(app.select(selectSessionHistory).completedCount).toBe(4);
  expect(app.select(selectLastLength)).toBe(5);
  expect(storage.dump()).toEqual(releasedV1);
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
  expect(app.status().foundDamage).toBe(true);
  expect(app.list("attempts")).toEqual(attempts.slice(0, goodAttempts));

  await answerOne(app);
  const reopened = await launchApp(storage);
  expect(reopened.status().foundDamage).toBe(false);
  expect(reopened.list("attempts")).toHaveLength(goodAttempts + 1);
  expect(keptAside(storage)).toEqual([text]);
});

test("a damaged value is replaced only once it is aside, and never replaces an earlier one", async () => {
  const key = `${PREFIX}attempts`;
  const storage = Object.assign(memoryStorage({ [key]: "first" }), { writesLeft: 0 });
  const app = await launchApp(storage);
  await answerOne(app);
  expect(storage.dump()).toEqual({ [key]: "first" });

  storage.writesLeft = Infinity;
  await app.run(writeUnsaved());
  storage.values.set(key, "second");
  await launchApp(storage);
  expect(keptAside(storage)).toEqual(["first", "second"]);
});

test("a missing page hides none of the later ones", async () => {
  const storage = memoryStorage(toStored(history({ answers: 950 })));
  storage.values.delete(`${PREFIX}attempts:2`);
  expect((await launchApp(storage)).list("attempts")).toHaveLength(850);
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
  expect(reopened.select(selectTally).mixed).toEqual({ answered: 20000, correct: 19600 });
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

test("two copies on one storage never overwrite each other", async () => {
  const storage = memoryStorage(toStored(history({ answers: 98 })));
  const [first, second] = [await launchApp(storage), await launchApp(storage)];
  for (const app of [first, second, first, second]) await answerOne(app);
  const reopened = await launchApp(storage);
  expect([reopened.list("attempts").length, reopened.list("sessions").length]).toEqual([102, 14]);
});
