// Stored data written from docs/stored-data.md, apart from the app's own code.
const bank = require("../../src/data/bank.json");
const { seededRandom } = require("./random");

const PREFIX = "mapscale:v1:";
const PAGE_SIZES = {
  attempts: 100,
  sessions: 50,
  mistakes: 100,
  customQuestions: 50,
  feedback: 50,
};
const START = Date.parse("2026-01-05T16:00:00.000Z");
const TYPES = ["findScale", "findMap", "findReal"];

const idOf = (letter, index) => letter + String(index).padStart(8, "0");
const timeOf = (index) => new Date(START + index * 600000).toISOString();

/** The right answer, from the question's own fields. */
const answerOf = ({ type, scaleDenominator, mapValue, realValue }) =>
  ({ findScale: scaleDenominator, findMap: mapValue, findReal: realValue })[type];

/** The screen joins a number to its unit with a no-break space. */
const spaced = (text) => text.replace(/\s/g, " ");

const withPrompt = (questions, prompt) =>
  questions.find((question) => spaced(question.prompt) === spaced(prompt));

function customQuestion(fields = {}) {
  const question = {
    id: "own",
    source: "custom",
    type: "findReal",
    scaleDenominator: 50000,
    mapValue: 3,
    mapUnit: "cm",
    realValue: 1.5,
    realUnit: "km",
    createdAt: timeOf(0),
    updatedAt: timeOf(0),
    ...fields,
  };
  const [scale, map, real] = [
    `1:${question.scaleDenominator}`,
    `${question.mapValue} ${question.mapUnit}`,
    `${question.realValue} ${question.realUnit}`,
  ];
  const prompts = {
    findScale: `${map} on a map stands for ${real}. What is the scale?`,
    findMap: `How long is ${real} on a ${scale} map, in ${question.mapUnit}?`,
    findReal: `How far is ${map} on a ${scale} map, in ${question.realUnit}?`,
  };
  const answerUnit = question.type === "findReal" ? question.realUnit : question.mapUnit;
  return { answerUnit, prompt: prompts[question.type], ...question };
}

const mistakeOn = (question, fields = {}) => ({
  questionId: question.id,
  wrongCount: 1,
  consecutiveCorrect: 0,
  lastWrongAnswer: Math.round(answerOf(question) * 1000) / 100,
  lastAttemptAt: timeOf(0),
  status: "open",
  ...fields,
});

const OWN = customQuestion();
const WITH_MISTAKE = { customQuestions: [OWN], mistakes: [mistakeOn(OWN)] };

/** Whole sessions of ten answers. Mistakes beyond the bank's size are on custom questions. */
function history({ answers, mistakes = 0, seed = 1 }) {
  const random = seededRandom(seed);
  const customQuestions = Array.from({ length: Math.max(0, mistakes - bank.length) }, (_, index) =>
    customQuestion({
      id: idOf("q", index),
      type: TYPES[index % 3],
      mapValue: index + 2,
      realValue: (index + 2) / 2,
    }),
  );
  const questions = [...bank, ...customQuestions];
  const attempts = Array.from({ length: answers }, (_, index) => {
    const question = questions[Math.floor(random() * questions.length)];
    const correct = random() < (question.type === "findMap" ? 0.55 : 0.8);
    return {
      id: idOf("a", index),
      questionId: question.id,
      sessionId: idOf("s", Math.floor(index / 10)),
      type: question.type,
      answeredValue: answerOf(question) + (correct ? 0 : 1),
      correct,
      answeredAt: timeOf(index),
      durationMs: Math.round(5000 + random() * 40000),
    };
  });
  const sessions = Array.from({ length: Math.ceil(answers / 10) }, (_, index) => {
    const own = attempts.slice(index * 10, index * 10 + 10);
    return {
      id: idOf("s", index),
      mode: "both",
      typeFilter: "mixed",
      length: own.length,
      startedAt: own[0].answeredAt,
      endedAt: own[own.length - 1].answeredAt,
      status: "completed",
      correctCount: own.filter(({ correct }) => correct).length,
      answeredCount: own.length,
    };
  });
  return {
    attempts,
    sessions,
    customQuestions,
    mistakes: questions.slice(0, mistakes).map((question, index) =>
      mistakeOn(question, {
        order: Math.ceil(random() * answers),
        ...(index % 4 === 3 && { status: "mastered", consecutiveCorrect: 2 }),
      }),
    ),
  };
}

/** Storage keys and values for the given lists and settings. */
function toStored({ settings, ...lists }) {
  const stored = settings ? { [`${PREFIX}settings`]: JSON.stringify(settings) } : {};
  for (const [list, records] of Object.entries(lists)) {
    const size = PAGE_SIZES[list];
    for (let page = 0; page * size < records.length; page += 1) {
      const key = PREFIX + list + (page ? `:${page}` : "");
      stored[key] = JSON.stringify(records.slice(page * size, (page + 1) * size));
    }
  }
  return stored;
}

function storedList(stored, list) {
  const pageOf = (key) => Number(key.split(":")[3] ?? 0);
  return Object.keys(stored)
    .filter((key) => key.split(":")[2] === list)
    .sort((a, b) => pageOf(a) - pageOf(b))
    .flatMap((key) => JSON.parse(stored[key]));
}

module.exports = {
  answerOf,
  bank,
  customQuestion,
  history,
  mistakeOn,
  OWN,
  PREFIX,
  spaced,
  storedList,
  toStored,
  WITH_MISTAKE,
  withPrompt,
};
