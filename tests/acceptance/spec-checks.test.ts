import { screen } from "@testing-library/react-native";
import { HOUR, MINUTE } from "@/lib/time/durations";
import { TODAY, YESTERDAY } from "../support/builders";
import { lastReport, newPhone, showing } from "../support/test-phone";
import {
  button,
  enterReading,
  exportReport,
  launch,
  openApp,
  openTab,
  relaunch,
  setClock,
  swipeLeft,
  tap,
  textOf,
  type,
  wait,
} from "../support/user";

test("check 1: after onboarding, Today shows the weather, a score and its label", async () => {
  await launch(newPhone({ time: "14:00" }));
  await tap("Get started");
  await tap("Continue");
  await tap("Use my location");
  await tap("Allow notifications");

  expect(screen.getByLabelText("Air, 42.8 °C")).toBeVisible();
  expect(screen.getByLabelText("Humidity, 12%")).toBeVisible();
  expect(screen.getByLabelText("UV index, 10.3")).toBeVisible();
  expect(screen.getByLabelText("Heat risk 90, Extreme")).toBeVisible();
});

test("check 2: 70 kg at a highest risk of 25 has a goal of 2450 ml", async () => {
  await openApp({ weather: "throw" });
  await enterReading({ temperature: "26.9", humidity: "40", uv: "10" });

  expect(textOf("today-risk-score")).toBe("25");
  expect(textOf("water-goal")).toBe("of 2450 ml goal");
});

test("check 3: 70 kg at a highest risk of 100 has a goal of 3700 ml", async () => {
  await openApp({ time: "14:00", profile: { ageBand: "65plus", heatSensitive: true } });

  expect(textOf("today-risk-score")).toBe("100");
  expect(textOf("water-goal")).toBe("of 3700 ml goal");
});

test("check 4: 500, 500 and 250 ml are 1250 ml in three entries", async () => {
  await openApp();
  await tap("Add 500 ml");
  await tap("Add 500 ml");
  await tap("Add 250 ml");
  expect(textOf("water-total")).toBe("1250 ml");

  await openTab("Hydration");
  expect(screen.getAllByTestId("drink-row")).toHaveLength(3);
});

test("check 5: swiping a drink away takes it off the total and the Diary", async () => {
  await openApp();
  await tap("Add 250 ml");
  await openTab("Diary");
  expect(textOf(`diary-day-${TODAY}`)).toContain("250 of 3500 ml");

  await openTab("Hydration");
  await swipeLeft(screen.getByTestId("drink-row"));
  expect(textOf("water-total")).toBe("0 ml");

  await openTab("Diary");
  expect(textOf(`diary-day-${TODAY}`)).toContain("No drinks logged");
});

test("check 6: a custom amount of 20 ml is refused with a message", async () => {
  await openApp();
  await openTab("Hydration");
  await tap("Custom amount");
  await type("Amount (ml)", "20");
  await tap("Save");

  expect(screen.getByText("Enter 50–2000 ml")).toBeVisible();
  expect(textOf("water-total")).toBe("0 ml");
});

test("check 7: Timeline highlights a 12:00–16:00 peak, with safe windows on either side", async () => {
  await openApp({ weather: "peak" });
  await openTab("Timeline");

  expect(button("Peak, 12:00–16:00")).toBeVisible();
  expect(textOf("safe-windows")).toMatch(/06:00–12:00.*16:00–21:00/);
});

test("check 8: offline with a cache, the banner gives its time and presets still work", async () => {
  const phone = await openApp({ time: "10:05" });
  phone.world.isOnline = false;
  setClock("10:10");
  await relaunch(phone);
  await tap("Add 250 ml");

  expect(screen.getByText("Offline – showing data from 10:05")).toBeVisible();
  expect(textOf("water-total")).toBe("250 ml");
});

test("check 9: offline on a fresh install with a chosen city, Today offers a retry", async () => {
  await launch(newPhone({ isOnline: false }));
  await tap("Get started");
  await tap("Continue");
  await type("Search for a city", "Phoenix");
  await tap("Phoenix, Arizona, United States");
  await tap("Not now");

  expect(screen.getByText("Weather unavailable")).toBeVisible();
  expect(button("Retry")).toBeVisible();
});

test("check 10: at 14:00 with 10% of the goal drunk, a reminder arrives", async () => {
  const phone = await openApp({ time: "13:55", weather: "mild" });
  await tap("Add 250 ml");
  await wait(5 * MINUTE);

  expect(showing(phone, "water")).toMatchObject([{ body: "2200 ml to go today." }]);
});

test("check 10: once the goal is met, no reminder arrives that day", async () => {
  const phone = await openApp({ time: "13:55", weather: "mild" });
  await tap("Add 1 L");
  await tap("Add 1 L");
  await tap("Add 500 ml");
  await wait(10 * HOUR);

  expect(showing(phone, "water")).toEqual([]);
});

test("check 11: three days of data are shared as a PDF of 7 rows, 4 with no data", async () => {
  const phone = await openApp({ date: "2027-06-30", weather: "peak" });
  for (const date of [YESTERDAY, TODAY]) {
    setClock("10:00", date);
    await relaunch(phone);
  }
  await exportReport();

  expect(lastReport(phone).match(/<tr class="day">/g)).toHaveLength(7);
  expect(lastReport(phone).match(/No data/g)).toHaveLength(4);
  expect(phone.reports.share).toHaveBeenCalledWith("file:///Noonshade-heat-diary-2027-07-02.pdf");
});

test("check 12: offline, Emergency shows first aid and dials the number that was set", async () => {
  const phone = await openApp({ isOnline: false });
  await openTab("Settings");
  await tap(/^Number to call/);
  await type("Number to call instead", "4321");
  await tap("Save");
  await tap("Emergency");
  await tap(/^Call emergency number 4321/);

  expect(screen.getByText("Call an ambulance. Start cooling at once.")).toBeVisible();
  expect(phone.openUrl).toHaveBeenCalledWith("tel:4321");
});
