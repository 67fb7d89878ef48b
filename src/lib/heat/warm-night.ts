import { daysAfter } from "../time/local-time";
import { ROOM_AT_NIGHT_C } from "./advice";
import { DAY_START, placeNow, runsOf, type ScoredHour } from "./hours";

const NIGHT_START = "22:00";
const LAST_NIGHT_HOUR = "05:00";
// Early enough to cool a bedroom or arrange another place to sleep.
const WARN_FROM = "12:00";

/** Tonight's lowest temperature, when it is 24 °C or more and it is time to say so. */
export function warmNightLowC(hours: ScoredHour[], now: number): number | null {
  const { dateKey, time } = placeNow(hours, now);
  if (time >= DAY_START && time < WARN_FROM) return null;

  const morning = time < DAY_START ? dateKey : daysAfter(dateKey, 1);
  const evening = daysAfter(morning, -1);
  const night = hours.filter(
    (hour) =>
      (hour.dateKey === evening && hour.time >= NIGHT_START) ||
      (hour.dateKey === morning && hour.time < DAY_START),
  );

  // A forecast with a gap, or one that stops before dawn, may miss the coolest hour.
  const reachesDawn = night.some(
    (hour) => hour.dateKey === morning && hour.time >= LAST_NIGHT_HOUR,
  );
  if (!reachesDawn || runsOf(night).length > 1) return null;

  const lowC = Math.min(...night.map((hour) => hour.tempC));
  return lowC >= ROOM_AT_NIGHT_C ? lowC : null;
}
