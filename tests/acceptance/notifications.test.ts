import { act, screen } from "@testing-library/react-native";
import { dateKeyOf } from "@/lib/time/local-time";
import { at, TOMORROW } from "../support/builders";
import { planned, query, showing, startProcess } from "../support/test-phone";
import {
  changeCity,
  closeApp,
  launch,
  openApp,
  pullToRefresh,
  relaunch,
  resume,
  setClock,
  tap,
  textOf,
  wait,
} from "../support/user";

const answer = (phone, { id, kind }, action) => phone.notifications.respond({ id, kind, action });

test("reminders go on for days with the app closed", async () => {
  const phone = await openApp();
  closeApp();
  setClock("23:00", "2027-07-06");
  expect(new Set(showing(phone, "water").map(({ at }) => dateKeyOf(at))).size).toBe(5);
});

test("launching, returning and refreshing never double them", async () => {
  const phone = await openApp();
  const before = planned(phone, "water");
  await relaunch(phone);
  await resume(phone);
  await pullToRefresh();
  expect(planned(phone, "water")).toEqual(before);
});

test("undoing the drink that met the goal brings today's reminders back", async () => {
  const phone = await openApp({ time: "18:30", weather: "mild" });
  for (let count = 0; count < 3; count++) await tap("Add 1 L");
  await tap("Undo");
  expect(planned(phone, "water")[0]).toMatchObject({
    at: at("20:00"),
    body: "450 ml to go today.",
  });
});

test("none comes while the app is saying to slow down", async () => {
  const phone = await openApp({ time: "15:55" });
  await tap("Add 1 L");
  await tap("Add 500 ml");
  expect(planned(phone, "water")[0].at).toBe(at("18:00"));
});

test("logging a drink clears a reminder that is showing", async () => {
  const phone = await openApp();
  setClock("12:01");
  expect(showing(phone, "water")).toHaveLength(1);
  await tap("Add 250 ml");
  expect(showing(phone, "water")).toEqual([]);
});

describe("a reminder's +250 ml action", () => {
  async function reminderTomorrow() {
    const phone = await openApp();
    closeApp();
    setClock("08:01", TOMORROW);
    startProcess(phone);
    return { phone, reminder: showing(phone, "water").at(-1) };
  }

  test("logs to the new day from a closed app", async () => {
    const { phone, reminder } = await reminderTomorrow();
    await answer(phone, reminder, "drink");
    expect(query(phone, "SELECT dateKey, amountMl FROM drinks")).toEqual([
      { dateKey: TOMORROW, amountMl: 250 },
    ]);
  });

  test("logs one drink when it is delivered twice", async () => {
    const { phone, reminder } = await reminderTomorrow();
    await Promise.all([answer(phone, reminder, "drink"), answer(phone, reminder, "drink")]);
    await launch(phone);
    expect(textOf("water-total")).toBe("250 ml");
  });

  test("says so if the drink couldn't be saved", async () => {
    const { phone, reminder } = await reminderTomorrow();
    phone.failingSql = /INSERT INTO drinks/;
    await answer(phone, reminder, "drink");
    expect(showing(phone, "water").at(-1).title).toBe("Couldn't save that drink");
  });

  test("shows at once in an open app", async () => {
    const phone = await openApp();
    await act(() => answer(phone, planned(phone, "water")[0], "drink"));
    await wait();
    expect(textOf("water-total")).toBe("250 ml");
  });
});

describe("heat warnings", () => {
  test("are on by default, an hour ahead", async () => {
    const phone = await openApp({ weather: "peak" });
    expect(planned(phone, "heat")).toMatchObject([
      { at: at("11:00"), title: "High heat risk from 12:00" },
      { at: at("12:00"), title: "Extreme heat risk from 13:00" },
    ]);
  });

  test("stay at two a day when the forecast moves later", async () => {
    const phone = await openApp({ time: "07:00" });
    setClock("10:30");
    phone.world.weather = "peak";
    await resume(phone);
    setClock("23:00");
    expect(showing(phone, "heat")).toHaveLength(2);
  });

  test("open Timeline", async () => {
    const phone = await openApp({ weather: "peak" });
    await act(() => answer(phone, planned(phone, "heat")[0], "open"));
    await wait();
    expect(screen.getByText("Risk by the hour")).toBeVisible();
  });

  test("open Timeline from a closed app too", async () => {
    const phone = await openApp({ weather: "peak" });
    phone.notifications.launchResponse = async () => ({
      ...planned(phone, "heat")[0],
      action: "open",
    });
    await relaunch(phone);
    expect(screen.getByText("Risk by the hour")).toBeVisible();
  });

  test("for the old city are withdrawn after a change of city", async () => {
    const phone = await openApp({ weather: "peak" });
    phone.world.weather = "throw";
    await changeCity("Oslo");
    expect(planned(phone, "heat")).toEqual([]);
  });
});
