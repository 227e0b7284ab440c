import * as fc from "fast-check";
import { startRedo } from "@/store/startActions";
import { removeMistake } from "@/store/recordActions";
import { writeUnsaved } from "@/store/saving";
import { memoryStorage } from "../support/memoryStorage";
import { history, PREFIX, storedList, toStored } from "../support/records";
import { launchApp } from "./launchApp";

const IDS = ["b-r61", "b-r62", "b-r63"];
// Every list is at the edge of its first page.
const NEARLY_FULL = history({ answers: 498, mistakes: 99 });

function expectAgreement(stored) {
  const [attempts, sessions, mistakes] = ["attempts", "sessions", "mistakes"].map((list) =>
    storedList(stored, list),
  );
  expect(attempts.slice(0, 498)).toEqual(NEARLY_FULL.attempts);
  expect(sessions.slice(0, 50)).toEqual(NEARLY_FULL.sessions);

  const played = attempts.slice(498);
  expect(sessions.slice(50)).toMatchObject(
    played.length === 0
      ? []
      : [{ answeredCount: played.length, status: played.length === 3 ? "completed" : "abandoned" }],
  );
  expect(mistakes.filter(({ questionId }) => IDS.includes(questionId))).toMatchObject(
    played.map(({ questionId }) => ({ questionId, wrongCount: 1 })),
  );
  const older = mistakes.filter(({ questionId }) => !IDS.includes(questionId));
  const isRemoved = older.length === 98;
  expect(older).toEqual(NEARLY_FULL.mistakes.slice(isRemoved ? 1 : 0));
  return played.length + (isRemoved ? 1 : 0);
}

async function playUntilKilled(writesLeft) {
  const storage = Object.assign(memoryStorage(toStored(NEARLY_FULL)), { writesLeft });
  const app = await launchApp(storage);
  await app.run(startRedo(IDS, "mixed"));
  for (let count = 0; count < IDS.length; count += 1) await app.answer(false);
  await app.run(removeMistake(NEARLY_FULL.mistakes[0].questionId));
  return storage;
}

test("killed at any write, each change is wholly there or wholly absent", async () => {
  const { writes, values } = await playUntilKilled(Infinity);
  for (const key of ["attempts:5", "sessions:1", "mistakes:1"]) {
    expect(values.has(PREFIX + key)).toBe(true);
  }

  const changesKept = [];
  for (let cut = 0; cut <= writes.length; cut += 1) {
    const left = (await playUntilKilled(cut)).dump();
    // The launch that recovers may be killed too.
    for (const recoveryWrites of [0, 1, 2, 3, 4, 5, 6, Infinity]) {
      const storage = Object.assign(memoryStorage(left), { writesLeft: recoveryWrites });
      await launchApp(storage);
      storage.writesLeft = Infinity;
      await launchApp(storage);
      const recovered = storage.dump();
      changesKept.push(expectAgreement(recovered));
      await launchApp(storage);
      expect(storage.dump()).toEqual(recovered);
    }
  }
  expect(changesKept).toEqual([...changesKept].sort());
  expect([...new Set(changesKept)]).toEqual([0, 1, 2, 3, 4]);
});

test("replaying a change that spans two pages of answers doubles none", async () => {
  const { attempts } = history({ answers: 102 });
  const edits = attempts.slice(98).map((put) => ({ list: "attempts", put }));
  const journal = { [`${PREFIX}journal`]: JSON.stringify({ id: "unfinished", edits }) };
  for (const written of [98, 100, 102]) {
    const stored = toStored({ attempts: attempts.slice(0, written) });
    const storage = memoryStorage({ ...stored, ...journal });
    expect((await launchApp(storage)).list("attempts")).toEqual(attempts);
    expect(storedList(storage.dump(), "attempts")).toEqual(attempts);
  }
});

/** The simple reference: what a list of accepted changes adds up to. */
function reference(changes) {
  const mistakes = {};
  const answers = changes.filter(({ removed }) => !removed);
  for (const { id, isRight, removed } of changes) {
    const { wrongCount = 0, consecutiveCorrect = 0 } = mistakes[id] ?? {};
    if (removed) delete mistakes[id];
    else if (!isRight) mistakes[id] = { wrongCount: wrongCount + 1, consecutiveCorrect: 0 };
    else if (wrongCount) mistakes[id] = { wrongCount, consecutiveCorrect: consecutiveCorrect + 1 };
  }
  const sessions = [...new Set(answers.map(({ sessionId }) => sessionId))].map((id) => {
    const own = answers.filter(({ sessionId }) => sessionId === id);
    return [id, own.length, own.filter(({ isRight }) => isRight).length, own.length === IDS.length];
  });
  return {
    answers: answers.map(({ id, isRight }) => [id, isRight]),
    sessions,
    mistakes: Object.entries(mistakes)
      .map(([id, m]) => [id, m.wrongCount, m.consecutiveCorrect, m.consecutiveCorrect >= 2])
      .sort(),
  };
}

const observed = (app) => ({
  answers: app.list("attempts").map(({ questionId, correct }) => [questionId, correct]),
  sessions: app
    .list("sessions")
    .map((s) => [s.id, s.answeredCount, s.correctCount, s.status === "completed"]),
  mistakes: app
    .list("mistakes")
    .map((m) => [m.questionId, m.wrongCount, m.consecutiveCorrect, m.status === "mastered"])
    .sort(),
});

const COMMANDS = {
  async answer(world, number) {
    const { app } = world;
    await app.run(startRedo(IDS, "mixed"));
    const isRight = number % 2 === 0;
    world.changes.push({ id: app.question().id, isRight, sessionId: app.drill().session.id });
    await app.answer(isRight);
  },
  quit: ({ app }) => app.quit(),
  remove({ app, changes }, number) {
    changes.push({ id: IDS[number % IDS.length], removed: true });
    return app.run(removeMistake(IDS[number % IDS.length]));
  },
  fail({ storage }, number) {
    storage.writesLeft = number;
  },
  async tryAgain({ app, storage }) {
    storage.writesLeft = Infinity;
    await app.run(writeUnsaved());
    expect(app.status()).toMatchObject({ writeFailed: false, unsaved: [] });
  },
  async relaunch(world) {
    world.app = await launchApp(world.storage);
    // Only changes that were reported as unsaved may be lost, and only from the end.
    const found = JSON.stringify(observed(world.app));
    while (
      world.changes.length > world.savedCount &&
      JSON.stringify(reference(world.changes)) !== found
    ) {
      world.changes.pop();
    }
  },
};

test("random use agrees with a simple reference", async () => {
  const names = ["answer", "answer", "answer", ...Object.keys(COMMANDS)];
  const anyScript = fc.array(fc.tuple(fc.constantFrom(...names), fc.nat(11)), {
    maxLength: 60,
    size: "max",
  });
  await fc.assert(
    fc.asyncProperty(anyScript, async (script) => {
      const storage = memoryStorage();
      const world = { storage, app: await launchApp(storage), changes: [], savedCount: 0 };
      for (const [name, number] of [...script, ["tryAgain"], ["relaunch"]]) {
        await COMMANDS[name](world, number);
        expect(observed(world.app)).toEqual(reference(world.changes));
        if (!world.app.status().writeFailed) world.savedCount = world.changes.length;
      }
    }),
    { numRuns: 200 },
  );
});
