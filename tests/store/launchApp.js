import { createStore } from "@/store/createStore";
import { abandonSession, moveOn, submitAnswer } from "@/store/drillActions";
import { launch } from "@/store/saving";
import { answerOf } from "../support/records";

let uptimeMs = 0;
jest.spyOn(performance, "now").mockImplementation(() => uptimeMs);

export const passTime = (ms) => {
  uptimeMs += ms;
};

/** Starts the real store on a storage, as opening the app does. */
export async function launchApp(storage) {
  const store = createStore(storage);
  const app = {
    select: (selector) => selector(store.getState()),
    list: (name) => store.getState().records[name].flat(),
    status: () => store.getState().storage,
    drill: () => store.getState().drill,
    question: () => app.drill().questions[app.drill().index],
    dispatch: store.dispatch,

    /** Dispatches, then waits for the writes that follow. */
    async run(action) {
      const result = await store.dispatch(action);
      while (app.status().isWriting) await new Promise(setImmediate);
      return result;
    },
    async answer(isRight) {
      const question = app.question();
      const value = answerOf(question) * (isRight ? 1 : 3);
      await app.run(submitAnswer({ questionId: question.id, value, durationMs: 1000 }));
      passTime(1000);
      store.dispatch(moveOn());
    },
    quit: () => app.run(abandonSession(app.drill().session?.id)),
  };
  await app.run(launch());
  return app;
}
