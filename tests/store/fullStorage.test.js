import { putRecord, removeRecord } from "@/domain/records/edits";
import { commit, catchUpWithOtherTabs, writeUnsaved } from "@/store/saving";
import { memoryStorage } from "../support/memoryStorage";
import { history, mistakeOn, OWN, PREFIX, storedList, toStored } from "../support/records";
import { launchApp } from "./launchApp";

const feedback = (id, text = "Too easy") => ({
  id,
  category: "bug",
  text,
  createdAt: OWN.createdAt,
});
const LONG = feedback("long", "x".repeat(1000));
const RECORDS = { customQuestions: [OWN], mistakes: [mistakeOn(OWN)], feedback: [LONG] };
const [ATTEMPT] = history({ answers: 1 }).attempts;

const WRONG_ANSWER = [
  putRecord("mistakes", mistakeOn(OWN, { wrongCount: 2 })),
  putRecord("attempts", ATTEMPT),
];
const DELETIONS = {
  feedback: [removeRecord("feedback", LONG.id)],
  mistakes: [removeRecord("mistakes", OWN.id)],
  customQuestions: [removeRecord("customQuestions", OWN.id), removeRecord("mistakes", OWN.id)],
};

async function openWithRoom(room, stored = toStored(RECORDS)) {
  const storage = memoryStorage(stored);
  storage.fill(room);
  return { storage, app: await launchApp(storage) };
}

test.each(Object.entries(DELETIONS))(
  "deleting from %s lasts, wherever an earlier change ran out of room",
  async (list, deletion) => {
    for (let room = 0; room < 800; room += 10) {
      const { storage, app } = await openWithRoom(room);
      await app.run(commit(WRONG_ANSWER));
      await app.run(commit(deletion));
      const reloaded = await launchApp(memoryStorage(storage.dump()));
      expect([reloaded.list(list), reloaded.status().damage]).toEqual([[], null]);

      storage.capacity = Infinity;
      await app.run(writeUnsaved());
      expect(storedList(storage.dump(), "attempts")).toEqual([ATTEMPT]);
      for (const edit of deletion) expect(storedList(storage.dump(), edit.list)).toEqual([]);
    }
  },
);

test("the cause is named, and the room that a deletion frees saves what was waiting", async () => {
  const { storage, app } = await openWithRoom(0);
  await app.run(commit(WRONG_ANSWER));
  expect(app.status()).toMatchObject({ writeFailed: true, isFull: true });
  await app.run(commit(DELETIONS.feedback));
  expect(app.status()).toMatchObject({ writeFailed: false, isFull: false, unsaved: [] });
  expect(storedList(storage.dump(), "attempts")).toEqual([ATTEMPT]);
});

test("deleting a record that never fitted leaves nothing waiting", async () => {
  for (let room = 0; room < 400; room += 10) {
    const { storage, app } = await openWithRoom(room);
    await app.run(commit([putRecord("feedback", feedback("new"))]));
    await app.run(commit([removeRecord("feedback", "new")]));
    expect(app.status()).toMatchObject({ writeFailed: false, unsaved: [] });
    expect((await launchApp(storage)).list("feedback")).toEqual([LONG]);
  }
});

test("a new mistake that reached its page before the room ran out can be deleted", async () => {
  for (let room = 0; room < 900; room += 10) {
    const { storage, app } = await openWithRoom(room, {});
    await app.run(commit([WRONG_ANSWER[0], putRecord("feedback", feedback("new"))]));
    await app.run(commit(DELETIONS.mistakes));
    expect((await launchApp(storage)).list("mistakes")).toEqual([]);
  }
});

test("a deletion does not undo a later change to its record", async () => {
  const { storage, app } = await openWithRoom(0);
  const again = mistakeOn(OWN, { lastWrongAnswer: 7 });
  app.dispatch(commit(DELETIONS.mistakes));
  await app.run(commit([putRecord("mistakes", again)]));
  storage.capacity = Infinity;
  await app.run(writeUnsaved());
  expect(storedList(storage.dump(), "mistakes")).toEqual([again]);
});

test("another copy learns of the deletion", async () => {
  const { storage, app } = await openWithRoom(0);
  const other = await launchApp(storage);
  await app.run(commit(DELETIONS.feedback));
  await other.run(catchUpWithOtherTabs());
  expect(other.list("feedback")).toEqual([]);
});

test("a damaged page with no room for its copy loses only the deleted record", async () => {
  const [kept, deleted] = [LONG, feedback("short")].map((entry) => JSON.stringify(entry));
  const key = `${PREFIX}feedback`;
  const { storage, app } = await openWithRoom(0, { [key]: `[${kept},${deleted},{"id":"torn` });
  await app.run(commit([removeRecord("feedback", "short")]));
  expect(storage.values.get(key)).toBe(`[${kept},,{"id":"torn`);

  const reloaded = await launchApp(storage);
  expect([reloaded.list("feedback"), reloaded.status().damage]).toEqual([[LONG], "found"]);
});
