import { changeSettings, putRecord, removeRecord } from "@/domain/records/edits";
import { meansStorageIsFull } from "@/services/storageErrors";
import { commit, launch, catchUpWithOtherTabs, writeUnsaved } from "@/store/saving";
import { savingTurnedOff, selectIsAllSaved, selectIsSavingOff } from "@/store/slices/storageSlice";
import { memoryStorage } from "../support/memoryStorage";
import { history, mistakeOn, OWN, PREFIX, storedList, toStored } from "../support/records";
import { launchApp } from "./launchApp";

const { attempts } = history({ answers: 104 });

const wrongAnswer = (attempt, wrongCount) =>
  commit([putRecord("attempts", attempt), putRecord("mistakes", mistakeOn(OWN, { wrongCount }))]);

test.each([
  ["record", putRecord("customQuestions", { ...OWN, mapValue: NaN })],
  ["setting", changeSettings({ lastSessionLength: 7 })],
  ["removal", removeRecord("feedback", undefined)],
])("a change with a bad %s is refused whole, and holds up no other", async (_, edit) => {
  const storage = memoryStorage();
  const app = await launchApp(storage);
  await app.run(commit([putRecord("attempts", attempts[0]), edit]));
  expect([storage.writes, app.list("attempts")]).toEqual([[], []]);
  expect([app.status().wasRefused, app.select(selectIsAllSaved)]).toEqual([true, false]);

  await app.run(commit([putRecord("customQuestions", OWN)]));
  expect([app.status().wasRefused, app.select(selectIsAllSaved)]).toEqual([false, true]);
  expect((await launchApp(storage)).status().damage).toBeNull();
});

test("with saving off, changes show and nothing is written", async () => {
  const storage = memoryStorage(toStored({ attempts }));
  storage.unreadableKey = `${PREFIX}attempts`;
  const app = await launchApp(storage);
  const lateRetry = app.run(launch());
  app.dispatch(savingTurnedOff());
  await lateRetry;

  storage.unreadableKey = null;
  await app.run(wrongAnswer(attempts[0], 1));
  await app.run(commit([removeRecord("mistakes", OWN.id)]));
  await app.run(writeUnsaved());
  expect([app.list("attempts").length, storage.writes]).toEqual([1, []]);
  expect([app.select(selectIsSavingOff), app.select(selectIsAllSaved)]).toEqual([true, true]);
});

test.each([
  ["QuotaExceededError: The quota has been exceeded.", true],
  ["database or disk is full (code 13 SQLITE_FULL)", true],
  ['Failed to write value. NSPOSIXErrorDomain Code=28 "No space left on device"', true],
  ["disk I/O error (code 10)", false],
])("%s means a full store: %s", (message, isFull) => {
  expect(meansStorageIsFull(new Error(message))).toBe(isFull);
});

describe("two copies on one storage", () => {
  async function openTwo() {
    const storage = memoryStorage(toStored({ attempts: attempts.slice(0, 99) }));
    return [storage, await launchApp(storage), await launchApp(storage)];
  }

  test("keep each other's answers, and count each wrong one", async () => {
    const [storage, first, second] = await openTwo();
    for (const [turn, app] of [first, second, first, second].entries()) {
      const seen = app.list("mistakes")[0]?.wrongCount ?? 0;
      await app.run(wrongAnswer(attempts[99 + turn], seen + 1));
    }
    expect(storedList(storage.dump(), "attempts")).toEqual(attempts.slice(0, 103));
    expect(storedList(storage.dump(), "mistakes")).toMatchObject([{ wrongCount: 4 }]);
  });

  test.each([0, 1, 2, 3])("keep a change cut off at write %i through a reload", async (cut) => {
    const [storage, first, second] = await openTwo();
    storage.writesLeft = cut;
    await first.run(wrongAnswer(attempts[99], 1));
    storage.writesLeft = Infinity;
    await second.run(wrongAnswer(attempts[100], 1));

    await first.run(catchUpWithOtherTabs());
    expect(first.list("attempts")).toHaveLength(101);
    expect(first.list("mistakes")).toMatchObject([{ wrongCount: 2 }]);

    await first.run(writeUnsaved());
    for (const list of ["attempts", "mistakes"]) {
      expect(storedList(storage.dump(), list)).toEqual(first.list(list));
    }
  });
});
