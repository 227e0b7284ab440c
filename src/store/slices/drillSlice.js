import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  session: null,
  questions: [],
  notice: null,
  index: 0,
  attempts: [],
  sessionMs: 0,
};

const drillSlice = createSlice({
  name: "drill",
  initialState,
  reducers: {
    drillStarted: (_, { payload }) => ({ ...initialState, ...payload }),
    answerGraded(state, { payload: { session, attempt, sessionMs } }) {
      state.session = session;
      state.attempts.push(attempt);
      state.sessionMs = Math.max(0, sessionMs);
    },
    nextQuestionShown(state) {
      state.index += 1;
    },
    /** The session counts it only once it is answered, so a finished one stays finished. */
    questionAdded(state, { payload: question }) {
      state.index += 1;
      state.questions.splice(state.index, 0, question);
    },
    drillAbandoned(state, { payload: session }) {
      state.session = session;
    },
  },
});

export const { drillStarted, answerGraded, nextQuestionShown, questionAdded, drillAbandoned } =
  drillSlice.actions;

export const drillReducer = drillSlice.reducer;
