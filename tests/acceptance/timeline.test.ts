import { screen } from "@testing-library/react-native";
import { choose, openApp, openTab, tap, textOf } from "../support/user";

async function openTimeline(conditions) {
  await openApp(conditions);
  await openTab("Timeline");
}

test("each of the 16 points reads out its time, score and label", async () => {
  await openTimeline();
  expect(screen.getAllByRole("button", { name: /^\d\d:00, \d+, \w+$/ })).toHaveLength(16);
});

test("touching an hour shows its figures", async () => {
  await openTimeline();
  await tap("14:00, 90, Extreme");
  expect(textOf("hour-figures")).toBe("14:00 90, Extreme 42.8 °C · 12% humidity · UV 10.3");
});

test("the present hour is chosen at first", async () => {
  await openTimeline({ time: "08:40" });
  expect(textOf("hour-figures")).toMatch(/^08:00/);
});

test("tapping the peak opens its times and highest figures", async () => {
  await openTimeline();
  await tap(/^Peak,/);
  expect(textOf("peak-detail")).toMatch(/11:00–19:00 90, Extreme.*42.8 °C.*12%.*10.3/);
});

test("Peak detail's factors add up to its score", async () => {
  await openTimeline({ profile: { ageBand: "65plus" } });
  await tap(/^Peak,/);
  expect(textOf("score-breakdown")).toMatch(/\+80.*\+0.*\+10.*\+5 Your score 95/);
});

test("Peak detail says when a cap cut the sum", async () => {
  await openTimeline();
  await tap(/^Peak,/);
  expect(textOf("score-breakdown")).toContain("capped at 80");
});

test("a mild day has no significant peak", async () => {
  await openTimeline({ weather: "mild" });
  expect(screen.getByText("No significant peak today")).toBeVisible();
});

test("a window that has passed is listed as over", async () => {
  await openTimeline({ weather: "peak", time: "13:00" });
  expect(textOf("safe-windows")).toContain("06:00–12:00 Over");
});

test("with no safe window it advises staying in, and labels the lowest-risk hour", async () => {
  await openTimeline({ profile: { ageBand: "65plus", heatSensitive: true, activity: "high" } });
  expect(textOf("safe-windows")).toContain(
    "Stay indoors, somewhere cool. The lowest risk is at 06:00: 51, High.",
  );
});

test("a phone in London shows a city at +05:30 on that city's clock, and says so", async () => {
  setTimeZone("Europe/London");
  await openTimeline({ city: "Delhi", placeOffsetMin: 330, weather: "peak" });
  expect(textOf("peak-summary")).toContain("12:00–16:00");
  expect(screen.getByText(/local to Delhi \(UTC\+05:30\)/)).toBeVisible();
});

test("with 48 hours it offers tomorrow", async () => {
  await openTimeline();
  await choose("Tomorrow");
  expect(textOf("safe-windows")).toContain("06:00–11:00");
});

test("with only today's hours it doesn't", async () => {
  await openTimeline({ weather: "peak" });
  expect(screen.queryByText("Tomorrow")).toBeNull();
});
