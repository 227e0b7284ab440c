import { useEffect, useRef, useState } from "react";
import { formatForTyping } from "@/domain/format";
import { TYPING_PAUSE_MS } from "@/domain/limits";
import { readNumber } from "@/domain/typing/readNumber";
import { deviceDecimalMark } from "@/services/locale.service";

const textOf = (value) => (value ? formatForTyping(value, deviceDecimalMark()) : "");

/**
 * The state of a NumberField. Half-typed text shows no error until demand() is called.
 * A live field has no button to call it, so a pause or leaving the field counts instead.
 */
export function useNumberField({ unit = null, limits, isLive = false, initialValue }) {
  const [text, setText] = useState(() => textOf(initialValue));
  const inputRef = useRef(null);
  const [isFinished, setIsFinished] = useState(false);
  const reading = readNumber(text, { unit, limits, getDecimalMark: deviceDecimalMark });

  const isAwaitingMore = reading.halfTyped && (isLive || reading.status === "ambiguous");
  useEffect(() => {
    if (!isAwaitingMore) return undefined;
    const timer = setTimeout(() => setIsFinished(true), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isAwaitingMore, text]);

  const isSettled = isFinished || !reading.halfTyped;
  const errors = {
    blank: isFinished ? "Type a number first." : null,
    refused: isSettled ? reading.message : null,
  };
  return {
    inputRef,
    text,
    unit,
    value: reading.value,
    readAs: reading.readAs,
    offer: reading.choices && isSettled ? reading : null,
    error: errors[reading.status] ?? null,
    setText(typed) {
      setText(typed);
      setIsFinished(false);
    },
    setValue: (value) => setText(textOf(value)),
    onBlur: () => isLive && isAwaitingMore && setIsFinished(true),
    demand: () => setIsFinished(true),
    withdrawDemand: () => setIsFinished(false),
    focus: () => inputRef.current.focus(),
  };
}

/** A number field whose unit the user picks. */
export function useDistanceField({ initialUnit, ...options }) {
  const [unit, setUnit] = useState(initialUnit);
  return { ...useNumberField({ ...options, unit }), setUnit };
}

/** The two distances in a question's terms, or null until both can be read. */
export const distancesOf = (map, real) =>
  map.value && real.value
    ? { mapValue: map.value, mapUnit: map.unit, realValue: real.value, realUnit: real.unit }
    : null;
