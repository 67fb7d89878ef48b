import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** "YYYY-MM-DD". Sorts as text. */
export type DateKey = string;
/** "HH:MM", on a 24-hour clock. Sorts as text. */
export type ClockTime = string;

/** An instant with the date and time the phone showed then, which travel doesn't change. */
export type Stamp = { at: number; dateKey: DateKey; time: ClockTime };

export function dateKeyOf(at: number | Date): DateKey {
  return lightFormat(at, "yyyy-MM-dd");
}

export function clockTimeOf(at: number | Date): ClockTime {
  return lightFormat(at, "HH:mm");
}

export function stampOf(at: number): Stamp {
  return { at, dateKey: dateKeyOf(at), time: clockTimeOf(at) };
}

export function instantOf(dateKey: DateKey, time: ClockTime): number {
  return parseISO(`${dateKey}T${time}`).getTime();
}

export function daysAfter(dateKey: DateKey, count: number): DateKey {
  return dateKeyOf(addDays(instantOf(dateKey, "12:00"), count));
}

export function minuteOfDay(time: ClockTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}
