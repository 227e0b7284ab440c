// String.normalize would turn 5² into 52, so only true equivalents are listed.

const DIGIT_ZEROS = [
  0x0660, // Arabic-Indic
  0x06f0, // Persian
  0x0966, // Devanagari
  0x09e6, // Bengali
  0x0a66, // Gurmukhi
  0x0ae6, // Gujarati
  0x0b66, // Odia
  0x0be6, // Tamil
  0x0c66, // Telugu
  0x0ce6, // Kannada
  0x0d66, // Malayalam
  0x0e50, // Thai
  0x0ed0, // Lao
  0x0f20, // Tibetan
  0x1040, // Myanmar
  0x17e0, // Khmer
];

const FULL_WIDTH = { first: 0xff01, last: 0xff5e, offset: 0xfee0 };

const EQUIVALENTS = [
  [/[\u00AD\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069]/g, ""],
  [/\s+/g, " "],
  [/[。｡·]/g, "."],
  [/[،、]/g, ","],
  [/[’‘ʼ´`٬]/g, "'"],
  [/[∶︰﹕]/g, ":"],
  [/[⁄∕]/g, "/"],
  [/[−–—]/g, "-"],
  [/㎜/g, "mm"],
  [/㎝/g, "cm"],
  [/㎞/g, "km"],
];

function toAscii(character) {
  const code = character.charCodeAt(0);
  if (code >= FULL_WIDTH.first && code <= FULL_WIDTH.last) {
    return String.fromCharCode(code - FULL_WIDTH.offset);
  }
  const zero = DIGIT_ZEROS.find((start) => code >= start && code <= start + 9);
  return zero ? String(code - zero) : character;
}

/** Lower-case text with ASCII digits and marks. The Arabic decimal mark ٫ is kept. */
export const normalise = (text) =>
  EQUIVALENTS.reduce(
    (result, [pattern, plain]) => result.replace(pattern, plain),
    Array.from(text, toAscii).join(""),
  )
    .trim()
    .toLowerCase();
