import { screen } from "@testing-library/react-native";
import { TODAY, TOMORROW, YESTERDAY } from "../support/builders";
import { planned, query, runBackgroundTask } from "../support/test-phone";
import {
  changeCity,
  closeApp,
  launch,
  openApp,
  openTab,
  press,
  relaunch,
  setClock,
  tap,
  textOf,
  type,
} from "../support/user";

async function openDay(date) {
  await openTab("Diary");
  await press(screen.getByTestId(`diary-day-${date}`));
}

test("a new diary has seven days with no data", async () => {
  await openApp({ weather: "throw" });
  await openTab("Diary");
  expect(screen.getAllByText("No data")).toHaveLength(7);
});

test("a day's card has its highest risk and temperature, and water against the goal", async () => {
  await openApp();
  await tap("Add 500 ml");
  await openTab("Diary");
  expect(textOf(`diary-day-${TODAY}`)).toMatch(
    /Unfinished.*90, Extreme Air up to 42.8 °C.*500 of 3500 ml goal/,
  );
});

test("a card opens that day's drinks and readings", async () => {
  await openApp();
  await tap("Add 500 ml");
  await openDay(TODAY);
  expect(textOf("drink-row")).toContain("500 ml");
  expect(textOf("reading-list")).toContain("Weather, Phoenix");
});

test("a city that was only looked at can be removed from the day", async () => {
  const phone = await openApp({ weather: "mild" });
  phone.world.weather = "hot";
  setClock("10:05");
  await changeCity("Dubai");
  await openDay(TODAY);
  await tap("Remove the 10:05 reading");
  await tap("Remove");
  expect(textOf("day-figures")).toContain("4, Low");
});

test("removing a reading also clears the next day, which only it forecast", async () => {
  const phone = await openApp({ date: YESTERDAY });
  phone.world.weather = "throw";
  for (const date of [TODAY, TOMORROW]) {
    setClock("12:00", date);
    await relaunch(phone);
  }
  await openDay(YESTERDAY);
  await tap("Remove the 10:00 reading");
  await tap("Remove");
  await tap("Back");
  expect(textOf(`diary-day-${TODAY}`)).toContain("No data");
});

test("editing a past day changes its total, never its goal", async () => {
  const phone = await openApp({ date: YESTERDAY });
  phone.world.weather = "mild";
  setClock("10:00");
  await relaunch(phone);
  await openDay(YESTERDAY);
  await tap("Add a drink");
  await type("Amount (ml)", "750");
  await tap("Save");
  expect(textOf("day-figures")).toContain("750 of 3500 ml goal");
});

test.each([
  ["2027-07-08", 1],
  ["2027-07-09", 0],
])("launched on %s, %d drink of 2 July is kept", async (date, count) => {
  const phone = await openApp();
  await tap("Add 500 ml");
  setClock("10:00", date);
  await relaunch(phone);
  expect(query(phone, "SELECT * FROM drinks")).toHaveLength(count);
});

test.each(["readings", "forecastHours", "checkIns"])("old %s are purged too", async (table) => {
  const phone = await openApp();
  await tap(/^How do you feel/);
  await tap("I feel fine");
  phone.world.weather = "throw";
  setClock("10:00", "2027-07-09");
  await relaunch(phone);
  expect(query(phone, `SELECT * FROM ${table}`)).toEqual([]);
});

describe("the background refresh", () => {
  async function refreshTomorrow() {
    const phone = await openApp({ weather: "mild" });
    closeApp();
    Object.assign(phone.world, { weather: "hot", location: "hang" });
    setClock("07:00", TOMORROW);
    await runBackgroundTask(phone);
    return phone;
  }

  test("is started once the user is set up", async () => {
    const phone = await openApp();
    expect(phone.background.start).toHaveBeenCalled();
  });

  test("keeps the maxima of a day on which the app was never opened", async () => {
    const phone = await refreshTomorrow();
    setClock("10:00", "2027-07-05");
    await launch(phone);
    await openTab("Diary");
    expect(textOf(`diary-day-${TOMORROW}`)).toContain("90, Extreme");
  });

  test("plans the reminders again for the new goal", async () => {
    const phone = await refreshTomorrow();
    expect(planned(phone, "water")[0].body).toBe("3500 ml to go today.");
  });
});
