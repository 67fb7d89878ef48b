import { screen } from "@testing-library/react-native";
import { SECOND } from "@/lib/time/durations";
import {
  enterReading,
  openApp,
  openTab,
  resume,
  setClock,
  tap,
  textOf,
  type,
  wait,
} from "../support/user";

async function typeHotReading() {
  const phone = await openApp({ weather: "throw" });
  await enterReading({ temperature: "34", humidity: "40", uv: "7" });
  return phone;
}

test("34 °C, 40% and UV 7 is 64, High", async () => {
  await typeHotReading();
  expect(screen.getByLabelText("Heat risk 64, High")).toBeVisible();
});

test("it is marked as the user's own, with its time", async () => {
  await typeHotReading();
  expect(textOf("today-source")).toBe("Your outdoor reading, 10:00");
});

test("the user can see why the score is what it is", async () => {
  await typeHotReading();
  await tap("Why 64?");
  expect(textOf("score-breakdown")).toContain(
    "Temperature, 34 °C +50 Humidity, 40% +7 UV index, 7 +7",
  );
});

test("it raises the water goal", async () => {
  await typeHotReading();
  expect(textOf("water-goal")).toBe("of 3100 ml goal");
});

test("it appears on Timeline", async () => {
  await typeHotReading();
  await openTab("Timeline");
  expect(textOf("reading-list")).toContain("64, High 10:00");
});

test("removing it takes the goal back down", async () => {
  await typeHotReading();
  await openTab("Timeline");
  await tap("Remove the 10:00 reading");
  await tap("Remove");
  await openTab("Today");
  expect(textOf("water-goal")).toBe("of 2450 ml goal");
});

test("after an hour it is marked as earlier", async () => {
  const phone = await typeHotReading();
  setClock("11:01");
  await resume(phone);
  expect(screen.getByLabelText("Earlier heat risk 64, High")).toBeVisible();
});

test("it can be typed in Fahrenheit", async () => {
  await openApp({ weather: "throw", profile: { units: "imperial" } });
  await enterReading({ temperature: "93,2", humidity: "40", uv: "7" });
  expect(textOf("today-risk-score")).toBe("64");
});

test("UV left out shows as unknown", async () => {
  await openApp({ weather: "throw" });
  await enterReading({ temperature: "34", humidity: "40" });
  expect(screen.getByLabelText("UV index, unknown")).toBeVisible();
});

test("a cool room is shown, but an Extreme day outside leads", async () => {
  await openApp({ time: "14:00" });
  await enterReading({ temperature: "22", humidity: "40", where: "Indoors" });
  expect(textOf("today-risk-label")).toBe("Extreme");
  expect(textOf("today-other-readings")).toContain("Your indoor reading, 14:00");
});

test("a hot room gets advice on fans", async () => {
  await openApp({ time: "14:00" });
  await enterReading({ temperature: "41", humidity: "40", where: "Indoors" });
  expect(screen.getByText(/Don't use a fan/)).toBeVisible();
});

test("someone in a hot room is never told to stay indoors", async () => {
  await openApp({ time: "14:00" });
  await enterReading({ temperature: "41", humidity: "40", where: "Indoors" });
  expect(screen.queryByText(/stay indoors/i)).toBeNull();
});

test("a dangerous reading outdoors takes this hour out of the safe windows", async () => {
  await openApp({ weather: "mild" });
  await enterReading({ temperature: "40", humidity: "40" });
  await openTab("Timeline");
  expect(textOf("safe-windows")).toMatch(/06:00–10:00 Over.*11:00–21:00/);
});

test("an hour that a dangerous reading overruled is not offered as the lowest risk", async () => {
  await openApp({ time: "06:10", profile: { ageBand: "65plus", heatSensitive: true } });
  await enterReading({ temperature: "40", humidity: "40" });
  await openTab("Timeline");
  expect(textOf("safe-windows")).toContain("The lowest risk is at 07:00");
});

test("closing the sheet asks before it discards what was typed", async () => {
  await openApp();
  await tap("Enter a reading");
  await type("Air temperature (°C)", "34");
  await tap("Close");
  await tap("Keep editing");
  expect(screen.getByLabelText("Air temperature (°C)")).toHaveDisplayValue("34");
});

test("what is being typed outlasts a change of the weather behind it", async () => {
  await openApp({ weather: "hang" });
  await tap("Enter a reading");
  await type("Air temperature (°C)", "34");
  await wait(10 * SECOND);
  expect(screen.getByLabelText("Air temperature (°C)")).toHaveDisplayValue("34");
});
