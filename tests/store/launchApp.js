import { createStore } from "@/store/createStore";
import { abandonSession, moveOn, submitAnswer } from "@/store/drillActions";
import { launch } from "@/store/saving";
import { answerOf } from "../support/records";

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
    async grade(isRight, isHelped) {
      const question = app.question();
      const value = answerOf(question) * (isRight ? 1 : 3);
      await app.run(
        submitAnswer({
          questionId: question.id,
          value,
          helpStep: isHelped ? 1 : undefined,
          durationMs: 1000,
          sessionMs: 1000,
        }),
      );
    },
    async answer(isRight, isHelped) {
      await app.grade(isRight, isHelped);
      store.dispatch(moveOn());
    },
    quit: () => app.run(abandonSession()),
  };
  await app.run(launch());
  return app;
}
