import * as fc from "fast-check";
import { formatNumber, formatQuantity } from "@/domain/format";
import { readNumber } from "@/domain/typing/readNumber";
import { anyUnit, anyValue } from "../support/arbitraries";

const KM = { unit: "km", getDecimalMark: () => "." };
const SCALE = { unit: null, getDecimalMark: () => "." };
const withComma = (field) => ({ ...field, getDecimalMark: () => "," });

const rows = (table) => table.flatMap(([texts, result]) => texts.map((text) => [text, result]));

const IN_ANY_FIELD = [
  [["50 000", "50\u00A0000", "50\u202F000", "50\u2009000", "50’000", "50'000"], 50000],
  [["1,000,000", "1.000.000", "10,00,000", "1, 000, 000"], 1000000],
  [["５００００", "٥٠٬٠٠٠", "۵۰۰۰۰", "५००००", "৫০০০০", "\u200F50000\u200E", "=50000"], 50000],
  [["1000000000"], 1e9],
  [["0.000001", "0,000 001"], 0.000001],
];

test.each(
  rows([
    ...IN_ANY_FIELD,
    [["1.5", "1,5", "1.50", " 1.5 ", "01.5", "1.5000000", "+1.5", "1·5"], 1.5],
    [["１．５", "１，５", "1。5", "١٫٥", "۱٫۵", "१.५", "١٫٥٠٠"], 1.5],
    [["1.5 km", "1.5KM", "1,5 kilometres", "1.5 km.", "≈ 1.5 km", "1.5㎞"], 1.5],
    [[".5", ",5"], 0.5],
    [["5.", "5,"], 5],
    [["0,125", "0.125"], 0.125],
    [["1,234.5", "1.234,5", "1 234,5"], 1234.5],
  ]),
)("a distance typed as %j is %d on any device", (text, value) => {
  expect(readNumber(text, KM).value).toBe(value);
  expect(readNumber(text, withComma(KM)).value).toBe(value);
});

test.each(
  rows([
    ...IN_ANY_FIELD,
    [["50,000", "50.000", "1:50000", "1：50000", "1/50000", "1 : 50,000", "1 to 50 000"], 50000],
    [["1,500", "1.500"], 1500],
    [["0.5"], 0.5],
    [["≈ 1:14286"], 14286],
  ]),
)("a scale typed as %j is %d on any device", (text, value) => {
  expect(readNumber(text, SCALE).value).toBe(value);
  expect(readNumber(text, withComma(SCALE)).value).toBe(value);
});

test.each([
  ["50.000", "50,000", KM, 50, 50000],
  ["1.500", "1,500", KM, 1.5, 1500],
  ["1,500", "1.500", withComma(KM), 1.5, 1500],
  ["1,234", "1.234", withComma(KM), 1.234, 1234],
])("%s is a decimal where %s offers both readings", (own, other, field, decimal, grouped) => {
  expect(readNumber(own, field).value).toBe(decimal);
  const { value, choices } = readNumber(other, field);
  expect(value).toBeUndefined();
  expect(choices.map(({ text }) => readNumber(text, field).value)).toEqual([decimal, grouped]);
});

const WHOLE_SCALE = { ...SCALE, limits: "wholeScale" };
const ANSWER = { ...KM, limits: "answer" };
const SCALE_ANSWER = { ...SCALE, limits: "answer" };

test.each([
  ["5000,000", SCALE, [5000, 5000000]],
  ["2,00000", WHOLE_SCALE, [2, 200000]],
  ["50,0000", SCALE, [50, 500000]],
  ["50,00", SCALE, [50, 5000]],
  ["500.00", SCALE, [500, 50000]],
  ["1.25000", SCALE, [25000, 1.25, 125000]],
  ["1.25000", WHOLE_SCALE, [25000, 125000]],
  ["1 25000", SCALE, [25000]],
  ["2.1250", SCALE, [2.125, 21250]],
  ["333.333", SCALE_ANSWER, [333.333, 333333]],
  ["333,333", withComma(SCALE_ANSWER), [333.333, 333333]],
  ["4,1667", SCALE_ANSWER, [4.1667, 41667]],
  ["4,1667", withComma(SCALE_ANSWER), [4.1667, 41667]],
  ["333,33333333", withComma(SCALE_ANSWER), [333.333333]],
  ["2500,000", KM, [2500, 2500000]],
  ["3.858333333", KM, [3.858333]],
  ["3.858333333", withComma(KM), [3.858333]],
  ["14285.71428571", SCALE, [14285.714286]],
])("%j offers its readings, and each one settles it", (text, field, values) => {
  const { value, choices } = readNumber(text, field);
  expect(value).toBeUndefined();
  expect(choices.map((choice) => readNumber(choice.text, field).value)).toEqual(values);
});

test.each([
  ["0.00002", SCALE, 0.00002],
  ["14285.7", SCALE, 14285.7],
  ["14285.7", SCALE_ANSWER, 14285.7],
  ["333,333", SCALE_ANSWER, 333333],
  ["250.000", SCALE_ANSWER, 250000],
  ["333.333", WHOLE_SCALE, 333333],
  ["N=50000", SCALE, 50000],
  ["n = 1:50 000", SCALE, 50000],
  ["km 1.5", KM, 1.5],
  ["2500,000", withComma(KM), 2500],
  ["7500000000", { ...KM, limits: "none" }, 7.5e9],
  ["3.5 segments", { ...KM, unit: "segments" }, 3.5],
])("%j is read without a question", (text, field, value) => {
  expect(readNumber(text, field).value).toBe(value);
});

test.each(["7500000000", "0.00000014", "0.0000666667"])(
  "%s as an answer says to check the units and the operation",
  (text) => {
    expect(readNumber(text, ANSWER)).toMatchObject({
      status: "refused",
      message: expect.stringMatching(/at most .* Check the units, and whether you need × or ÷\.$/),
    });
    expect(readNumber(text, KM).message).not.toContain("×");
  },
);

test.each(
  rows([
    [["0", "-3", "−3", "0.0"], /greater than 0/],
    [["2000000000", "1000000000.1"], /at most 1\s000\s000\s000/],
    [["0.0000001"], /at most 6 decimal places/],
    [["abc", "Infinity", "NaN", "½", "."], /not a number/],
    [["1.2.3", "5,00,00", "2 5", "1,,5", "1,000 000.5,1"], /marks and spaces/],
    [["5e4", "5×10^4", "5²"], /without a power/],
    [["0x10", "1½", "3+4", "50k", "2 miles"], /not part of a number/],
    [["1".repeat(41), "1".repeat(1e6)], /at most 40 characters/],
  ]).map(([text, cause]) => [text.slice(0, 45), cause, text]),
)("%j is refused in any field with %s", (_, cause, text) => {
  for (const field of [KM, SCALE]) {
    expect(readNumber(text, field)).toMatchObject({
      status: "refused",
      message: expect.stringMatching(cause),
    });
  }
});

test.each([
  ["1500 m", KM, "Give this in km, not in m."],
  ["m 1500", KM, "Give this in km, not in m."],
  ["about 1.5", KM, "Leave out “about”. Use digits only."],
  ["1:50000", KM, "That looks like a scale. Type a distance in km."],
  ["1：50000", KM, "That looks like a scale. Type a distance in km."],
  ["1/50000", KM, "Type a distance in km as a decimal, not as a fraction."],
  ["1.5 km", SCALE, "A scale has no unit. Leave out “km”."],
  ["1.5KM", SCALE, "A scale has no unit. Leave out “km”."],
  ["2:50000", SCALE, "A scale starts with 1: and has one number after it. Type that number."],
  ["2.5", { ...SCALE, limits: "wholeScale" }, "A scale needs a whole number, 1 or more."],
  [
    "100000001",
    { ...SCALE, limits: "wholeScale" },
    "The number can be at most 100\u202F000\u202F000.",
  ],
])("%j is refused where it does not fit", (text, field, message) => {
  expect(readNumber(text, field)).toMatchObject({ status: "refused", message });
});

test("only unusual text is echoed", () => {
  expect(readNumber("1.5", KM).readAs).toBeNull();
  expect(readNumber("1,5", KM).readAs).toBe("1.5\u00A0km");
  expect(readNumber("50.000", KM).readAs).toBe("50\u00A0km");
  expect(readNumber("50.000", SCALE).readAs).toBe("1:50000");
});

test.each([
  ...["0.05", ",5", "50 000", "1,000,000", "10,00,000", "1.234,5", "1.5 kilometres"].map((text) => [
    text,
    KM,
  ]),
  ...["1:2 500 000", "1/50000", "2,500", "1 to 50", "10 00 000", "1'000'000"].map((text) => [
    text,
    { ...SCALE, limits: "wholeScale" },
  ]),
])("no error shows on the way to %j", (text, field) => {
  for (let length = 1; length <= text.length; length += 1) {
    const { status, halfTyped } = readNumber(text.slice(0, length), field);
    expect([length, status !== "refused" || halfTyped]).toEqual([length, true]);
  }
});

test("text that cannot be mended is not taken as half typed", () => {
  const texts = ["abc", "-3", "1.2.3", "2000000000", "1500 m", "0.0000001"];
  expect(texts.filter((text) => readNumber(text, KM).halfTyped)).toEqual([]);
});

const anyMark = fc.constantFrom(".", ",", "٫");

test("any printed number reads back to itself, or to a choice that holds it", () => {
  fc.assert(
    fc.property(anyValue, anyUnit, anyMark, (value, unit, decimalMark) => {
      const read = (text) => readNumber(text, { unit, getDecimalMark: () => decimalMark });
      for (const printed of [formatNumber(value), formatQuantity(value, unit)]) {
        const reading = read(printed);
        expect(reading.choices?.map(({ text }) => read(text).value) ?? [reading.value]).toContain(
          value,
        );
      }
      const scale = Math.ceil(value);
      expect(
        readNumber(formatQuantity(scale), { unit: null, getDecimalMark: () => decimalMark }).value,
      ).toBe(scale);
    }),
    { numRuns: 2000 },
  );
});

test("any text gives a value within the limits, or a reason", () => {
  const nearlyNumbers = fc.string({ unit: fc.constantFrom(..."0015 .,'٫:/-ekm\n٥=") });
  const anyText = fc.oneof(nearlyNumbers, fc.string({ unit: "binary" }));
  fc.assert(
    fc.property(anyText, fc.option(anyUnit), anyMark, (text, unit, decimalMark) => {
      const { status, value, message } = readNumber(text, {
        unit,
        getDecimalMark: () => decimalMark,
      });
      if (status === "read") expect(value >= 1e-6 && value <= 1e9).toBe(true);
      else expect(status === "blank" || message.length > 0).toBe(true);
    }),
    { numRuns: 10000 },
  );
});
