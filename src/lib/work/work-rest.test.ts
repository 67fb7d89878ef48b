import { toCelsius } from "../units";
import { workRest } from "./work-rest";

function plan(tempF, job) {
  return workRest({
    tempC: toCelsius(tempF),
    humidityPct: 20,
    sun: "shade",
    workload: "moderate",
    ...job,
  });
}

test("NIOSH's example, 90 °F, cloudy and 50%, gives 30 and 30", () => {
  expect(plan(90, { sun: "cloudy", humidityPct: 50 })).toEqual({
    kind: "timed",
    workMinutes: 30,
    restMinutes: 30,
  });
});

// Minutes of work from 90 to 112 °F. N is Normal and C is Caution.
test.each([
  ["light", "N N N N N N N N N N N N N N N N 45 40 35 30 15 C C"],
  ["moderate", "N N N N N N N N N N 45 40 35 30 30 25 20 15 C C C C C"],
  ["heavy", "N N N N N 45 45 40 35 35 30 30 25 20 20 15 C C C C C C C"],
])("%s work follows NIOSH's table", (workload, column) => {
  const plans = Array.from({ length: 23 }, (_, row) => plan(90 + row, { workload }));
  expect(plans.map(({ kind, workMinutes }) => workMinutes ?? kind[0].toUpperCase()).join(" ")).toBe(
    column,
  );
});

test.each([
  [{ humidityPct: 39 }, 0],
  [{ humidityPct: 40 }, 3],
  [{ humidityPct: 50 }, 6],
  [{ humidityPct: 60 }, 9],
  [{ sun: "cloudy" }, 7],
  [{ sun: "full" }, 13],
])("%j adds %d °F", (job, added) => {
  expect(plan(101 - added, job).workMinutes).toBe(40);
});

test("the temperature is taken to the nearest °F", () => {
  expect([plan(99.4).kind, plan(99.5).kind]).toEqual(["normal", "timed"]);
});
