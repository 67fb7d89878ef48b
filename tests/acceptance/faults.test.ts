import { screen } from "@testing-library/react-native";
import { SECOND } from "@/lib/time/durations";
import { query } from "../support/test-phone";
import {
  button,
  choose,
  openApp,
  openTab,
  relaunch,
  tap,
  textOf,
  type,
  wait,
} from "../support/user";

async function phoneWithADrink() {
  const phone = await openApp();
  await tap("Add 500 ml");
  return phone;
}

function expectEmergencyHelp() {
  expect(button(/^Call emergency number/)).toBeVisible();
  expect(screen.getByText("Call an ambulance. Start cooling at once.")).toBeVisible();
}

describe("a write that fails midway", () => {
  async function failAfterTheInsert() {
    const phone = await phoneWithADrink();
    phone.failingSql = /INTO days/;
    return phone;
  }

  test("says so and never shows as saved", async () => {
    const phone = await failAfterTheInsert();
    await tap("Add 250 ml");
    expect(phone.feedback.errorToast).toHaveBeenCalledWith("Couldn't save that drink");
    expect(textOf("water-total")).toBe("500 ml");
  });

  test("leaves nothing half written", async () => {
    const phone = await failAfterTheInsert();
    await tap("Add 250 ml");
    expect(query(phone, "SELECT amountMl FROM drinks")).toEqual([{ amountMl: 500 }]);
  });

  test("keeps what was typed, for another try", async () => {
    const phone = await failAfterTheInsert();
    await openTab("Hydration");
    await tap("Custom amount");
    await type("Amount (ml)", "330");
    await tap("Save");
    phone.failingSql = null;
    await tap("Save");
    expect(textOf("water-total")).toBe("830 ml");
  });
});

test("a setting that can't be written is taken back, with a message", async () => {
  const phone = await openApp();
  phone.settingsStorage.setItem.mockRejectedValue(new Error("Disk full"));
  await openTab("Settings");
  await tap(/^Units/);
  await choose("Imperial");
  expect(screen.getByRole("radio", { name: "Metric" })).toBeChecked();
  expect(phone.feedback.errorToast).toHaveBeenCalledWith("Couldn't save that");
});

test("a drink is still saved when its reminders can't be", async () => {
  const phone = await openApp();
  jest.spyOn(phone.notifications, "schedule").mockRejectedValue(new Error("Refused"));
  await tap("Add 250 ml");
  expect(textOf("water-total")).toBe("250 ml");
  expect(phone.feedback.errorToast.mock.calls).toEqual([["Couldn't update reminders"]]);
});

const setProfile = (text) => (phone) => phone.stored.set("noonshade.profile", text);

describe.each([
  [
    "a database that won't open",
    "Your diary couldn't be opened",
    (phone) => (phone.failingSql = /PRAGMA/),
  ],
  [
    "a database from a newer version",
    "Update Noonshade",
    (phone) => query(phone, "PRAGMA user_version = 99"),
  ],
  ["settings that aren't JSON", "Your settings couldn't be read", setProfile('{"state":')],
  [
    "settings of the wrong shape",
    "Your settings couldn't be read",
    setProfile('{"state":{"weightKg":"x"},"version":1}'),
  ],
  ["settings with no content", "Your settings couldn't be read", setProfile("{}")],
  ["settings from a newer version", "Update Noonshade", setProfile('{"state":{},"version":2}')],
  [
    "settings that never answer",
    "Your settings couldn't be read",
    (phone) => phone.settingsStorage.getItem.mockReturnValue(new Promise(() => {})),
  ],
])("launching with %s", (_, message, breakIt) => {
  async function launchBroken() {
    const phone = await phoneWithADrink();
    breakIt(phone);
    const settingsBefore = new Map(phone.stored);
    phone.hideSplash.mockClear();
    await relaunch(phone);
    await wait(5 * SECOND);
    return { phone, settingsBefore };
  }

  test("leaves the splash and says what is wrong", async () => {
    const { phone } = await launchBroken();
    expect(phone.hideSplash).toHaveBeenCalled();
    expect(screen.getByText(message)).toBeVisible();
  });

  test("still offers the call button and first aid", async () => {
    await launchBroken();
    expectEmergencyHelp();
  });

  test("wipes nothing", async () => {
    const { phone, settingsBefore } = await launchBroken();
    expect(phone.stored.get("noonshade.profile")).toBe(settingsBefore.get("noonshade.profile"));
    expect(query(phone, "SELECT * FROM drinks")).toHaveLength(1);
  });
});

test("a corrupt log of notifications keeps nobody out", async () => {
  const phone = await phoneWithADrink();
  phone.stored.set("noonshade.planLog", "{");
  await relaunch(phone);
  expect(textOf("water-total")).toBe("500 ml");
});

test("Try again opens the diary once the fault has passed", async () => {
  const phone = await phoneWithADrink();
  phone.failingSql = /PRAGMA/;
  await relaunch(phone);
  phone.failingSql = null;
  await tap("Try again");
  expect(textOf("water-total")).toBe("500 ml");
});

test("a damaged diary can be started anew, keeping the settings", async () => {
  const phone = await phoneWithADrink();
  query(phone, "DROP TABLE days");
  await relaunch(phone);
  await tap("Start a new diary");
  await tap("Erase");
  expect([textOf("water-total"), textOf("today-place")]).toEqual(["0 ml", "Phoenix"]);
});

test("resetting corrupt settings keeps the diary and the other settings", async () => {
  const phone = await phoneWithADrink();
  phone.stored.set("noonshade.reminders", "{");
  await relaunch(phone);
  await tap("Reset settings");
  await tap("Erase");
  expect([textOf("water-total"), textOf("today-place")]).toEqual(["500 ml", "Phoenix"]);
});

describe("a screen that throws", () => {
  async function crashHydration() {
    const phone = await phoneWithADrink();
    phone.failingSql = /SELECT \* FROM drinks WHERE dateKey/;
    // React logs the error that the boundary catches.
    await console.error.withImplementation(
      () => {},
      () => openTab("Hydration"),
    );
    console.error.mockClear();
    phone.failingSql = null;
  }

  test("still offers the call button and first aid", async () => {
    await crashHydration();
    expectEmergencyHelp();
  });

  test("leaves the other tabs working", async () => {
    await crashHydration();
    await openTab("Today");
    expect(textOf("water-total")).toBe("500 ml");
  });

  test("comes back on Try again", async () => {
    await crashHydration();
    await tap("Try again");
    expect(textOf("drink-row")).toContain("500 ml");
  });
});
