import { createSlice } from "@reduxjs/toolkit";

const initialState = {
  session: null,
  questions: [],
  isShortPool: false,
  index: 0,
  attempts: [],
  gradedAtMs: 0,
};

const drillSlice = createSlice({
  name: "drill",
  initialState,
  reducers: {
    drillStarted: (_, { payload }) => ({ ...initialState, ...payload }),
    answerGraded(state, { payload: { session, attempt, gradedAtMs } }) {
      state.session = session;
      state.attempts.push(attempt);
      state.gradedAtMs = gradedAtMs;
    },
    nextQuestionShown(state) {
      state.index += 1;
    },
    drillAbandoned(state, { payload: session }) {
      state.session = session;
    },
  },
});

export const { drillStarted, answerGraded, nextQuestionShown, drillAbandoned } = drillSlice.actions;

export const drillReducer = drillSlice.reducer;
