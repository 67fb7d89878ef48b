import { MINUTE } from "./durations";
import type { Stamp } from "./local-time";

/** What a place's clock shows. It works from the offset, as Hermes' named zones are unreliable. */
export function placeStamp(at: number, utcOffsetMin: number): Stamp {
  const iso = new Date(at + utcOffsetMin * MINUTE).toISOString();
  return { at, dateKey: iso.slice(0, 10), time: iso.slice(11, 16) };
}

export function phoneOffsetMin(at: number): number {
  return -new Date(at).getTimezoneOffset();
}

export function formatOffset(utcOffsetMin: number): string {
  const sign = utcOffsetMin < 0 ? "-" : "+";
  return sign + placeStamp(0, Math.abs(utcOffsetMin)).time;
}
