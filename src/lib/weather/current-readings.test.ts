import { ADULT, air, at, scoredHours, YESTERDAY } from "../../../tests/support/builders";
import { currentReadings } from "./current-readings";

const reading = (origin, time, tempC, date) => ({ origin, at: at(time, date), ...air(tempC, 40) });

function shown(stored, time) {
  return currentReadings({ hours: [], typed: [], ...stored }, ADULT, at(time)).map(
    ({ origin, isFresh }) => (isFresh ? origin : `stale ${origin}`),
  );
}

test("a cool room never hides a hotter day outside", () => {
  const stored = {
    weather: reading("weather", "13:00", 42),
    typed: [reading("indoor", "13:10", 22)],
  };
  expect(shown(stored, "13:15")).toEqual(["weather", "indoor"]);
});

test("a typed reading leads when it is the higher", () => {
  const stored = {
    weather: reading("weather", "13:10", 30),
    typed: [reading("outdoor", "13:00", 40)],
  };
  expect(shown(stored, "13:15")).toEqual(["outdoor", "weather"]);
});

test("a cool room never hides a hot reading typed outdoors", () => {
  const typed = [reading("outdoor", "13:00", 40), reading("indoor", "13:10", 22)];
  expect(shown({ typed }, "13:15")).toEqual(["outdoor", "indoor"]);
});

test("weather over an hour old gives way to this hour's forecast", () => {
  const stored = { weather: reading("weather", "06:00", 30), hours: scoredHours("13:00", [90]) };
  expect(shown(stored, "13:15")).toEqual(["forecast", "stale weather"]);
});

test("a fresh typed reading leads over higher but stale weather", () => {
  const stored = {
    weather: reading("weather", "15:00", 44, YESTERDAY),
    typed: [reading("outdoor", "06:00", 25)],
  };
  expect(shown(stored, "06:05")).toEqual(["outdoor", "stale weather"]);
});

test("after an hour a typed reading stays, stale, while there is nothing newer", () => {
  expect(shown({ typed: [reading("outdoor", "09:00", 34)] }, "10:00")).toEqual(["stale outdoor"]);
});

test("a stale typed reading goes once there is newer weather", () => {
  const stored = {
    weather: reading("weather", "10:00", 30),
    typed: [reading("outdoor", "09:00", 40)],
  };
  expect(shown(stored, "12:00")).toEqual(["stale weather"]);
});

test("yesterday's typed reading is not shown", () => {
  expect(shown({ typed: [reading("outdoor", "15:00", 40, YESTERDAY)] }, "08:00")).toEqual([]);
});

test("a reading from the future, after the clock was set back, is not fresh", () => {
  expect(shown({ weather: reading("weather", "18:00", 30) }, "09:00")).toEqual(["stale weather"]);
});
