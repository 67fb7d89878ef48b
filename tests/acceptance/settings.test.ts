import { screen } from "@testing-library/react-native";
import { stampOf } from "@/lib/time/local-time";
import { TODAY, TOMORROW, YESTERDAY } from "../support/builders";
import { newPhone, planned } from "../support/test-phone";
import {
  addContact,
  button,
  changeCity,
  choose,
  launch,
  openApp,
  openTab,
  pickTime,
  relaunch,
  resume,
  setClock,
  tap,
  textOf,
  turn,
  type,
} from "../support/user";

async function openSetting(name, conditions) {
  const phone = await openApp(conditions);
  await openTab("Settings");
  await tap(new RegExp(`^${name}`));
  return phone;
}

describe("the profile", () => {
  test("re-scores Today at once", async () => {
    await openSetting("Profile", { time: "14:00" });
    await choose("65+");
    await tap("Save");
    await openTab("Today");
    expect(textOf("today-risk-score")).toBe("95");
  });

  test("leaves past days as they were", async () => {
    const phone = await openApp({ date: YESTERDAY });
    setClock("10:00");
    await relaunch(phone);
    await openTab("Settings");
    await tap(/^Profile/);
    await turn("Heat-sensitive condition", true);
    await tap("Save");
    await openTab("Diary");
    expect(textOf(`diary-day-${TODAY}`)).toContain("95, Extreme");
    expect(textOf(`diary-day-${YESTERDAY}`)).toContain("90, Extreme");
  });

  test("offers a fluid limit to anyone", async () => {
    await openSetting("Profile");
    await turn("Fluid limit", true);
    await type("Daily limit (ml)", "1500");
    await tap("Save");
    await openTab("Today");
    expect(textOf("water-remaining")).toBe("1500 ml left of your limit");
  });

  test("saved untouched in imperial units is unchanged", async () => {
    const phone = await openSetting("Profile", {
      profile: { units: "imperial", fluidLimitMl: 1500 },
    });
    const before = JSON.parse(phone.stored.get("noonshade.profile"));
    await tap("Save");
    expect(JSON.parse(phone.stored.get("noonshade.profile"))).toEqual(before);
  });

  test("asks before unsaved changes are left behind", async () => {
    await openSetting("Profile");
    await type("Weight (kg)", "90");
    await tap("Back");
    await tap("Discard");
    expect(button(/^Profile.*70 kg/)).toBeVisible();
  });
});

test("imperial units show everywhere at once", async () => {
  await openSetting("Units", { time: "14:00" });
  await choose("Imperial");
  await tap("Done");
  await openTab("Today");
  expect(screen.getByLabelText("Air, 109 °F")).toBeVisible();
  expect(screen.queryByText(/°C|\bml\b/)).toBeNull();
});

test("an own cup sits beside the presets", async () => {
  await openSetting("Your cup");
  await type("Cup size (ml)", "330");
  await tap("Save");
  await openTab("Today");
  await tap("Add 330 ml");
  expect(textOf("water-total")).toBe("330 ml");
});

test("a saved city gets its own weather", async () => {
  const phone = await openApp();
  phone.world.weather = "mild";
  await changeCity("Oslo");
  expect([textOf("today-place"), textOf("today-risk-label")]).toEqual(["Oslo", "Low"]);
});

test("choosing GPS again after it was off brings the weather", async () => {
  const phone = await openApp({ weather: "throw" });
  phone.world.location = "deny";
  await resume(phone);
  Object.assign(phone.world, { location: "allow", weather: "mild" });
  await tap("Set location");
  await tap("Use my location");
  expect(textOf("today-risk-label")).toBe("Low");
});

describe("reminders", () => {
  const tomorrowsSlots = (phone) =>
    planned(phone, "water")
      .map(({ at }) => stampOf(at))
      .filter(({ dateKey }) => dateKey === TOMORROW)
      .map(({ time }) => time);
  const waterSwitch = () => screen.getByRole("switch", { name: "Water reminders" });

  test.each([
    ["Water reminders", "water"],
    ["Heat warnings", "heat"],
  ])("turning off %s cancels them", async (name, kind) => {
    const phone = await openSetting("Reminders");
    expect(planned(phone, kind)).not.toEqual([]);
    await turn(name, false);
    expect(planned(phone, kind)).toEqual([]);
  });

  test("follow the interval", async () => {
    const phone = await openSetting("Reminders");
    await choose("4 h");
    expect(tomorrowsSlots(phone)).toEqual(["08:00", "12:00", "16:00", "20:00"]);
  });

  test("follow the waking hours", async () => {
    const phone = await openSetting("Reminders");
    await pickTime("Up at", "04:30");
    expect(tomorrowsSlots(phone)[0]).toBe("06:00");
  });

  test("keep out of quiet hours that are set apart", async () => {
    const phone = await openSetting("Reminders");
    await turn("Follow waking hours", false);
    await pickTime("Quiet from", "13:00");
    expect(tomorrowsSlots(phone)).toEqual(["08:00", "10:00", "12:00"]);
  });

  test("show the last slot that passed, and the next", async () => {
    const phone = await openSetting("Reminders");
    setClock("14:30");
    await resume(phone);
    expect(screen.getByText("Last: 14:00 · Next: 16:00")).toBeVisible();
  });

  test.each([
    ["deny", /Water reminders can't be sent/],
    ["blocked", /Water reminders are blocked/],
  ])(
    "with notifications set to %s, the toggle is disabled and says why",
    async (notifications, reason) => {
      await openSetting("Reminders", { notifications });
      expect(waterSwitch()).toBeDisabled();
      expect(screen.getByText(reason)).toBeVisible();
    },
  );

  test("a blocked channel leads to the phone's settings", async () => {
    const phone = await openSetting("Reminders", { notifications: "blocked" });
    await tap("Open phone settings");
    expect(phone.openSettings).toHaveBeenCalled();
  });

  test("permission is checked again on return", async () => {
    const phone = await openSetting("Reminders", { notifications: "deny" });
    phone.world.notifications = "allow";
    await resume(phone);
    expect(waterSwitch()).toBeEnabled();
    expect(planned(phone, "water")).not.toEqual([]);
  });

  test("skipped in onboarding, they ask for permission when turned on", async () => {
    const phone = await launch(newPhone());
    for (const step of ["Get started", "Continue", "Skip for now", "Not now"]) await tap(step);
    await openTab("Settings");
    await tap("Reminders, Off");
    await turn("Water reminders", true);
    expect(planned(phone, "water")).not.toEqual([]);
  });
});

test("an own emergency number has a way back to automatic", async () => {
  await openSetting("Number to call");
  await type("Your own number", "15");
  await tap("Save");
  await tap("Number to call, 15");
  await tap("Back to automatic");
  await tap("Emergency");
  expect(button(/^Call emergency number/)).toHaveAccessibleName(/911/);
});

describe("contacts", () => {
  test("can be edited", async () => {
    await openApp();
    await addContact("Office", "(602) 555-0100");
    await tap("Office, 602 555 0100");
    await type("Name", "Site office");
    await tap("Save");
    expect(button(/555 0100/)).toHaveAccessibleName("Site office, 602 555 0100");
  });

  test("can be deleted", async () => {
    await openApp();
    await addContact("Office", "602 555 0100");
    await tap("Remove Office");
    await tap("Remove");
    expect(screen.queryByText("Office")).toBeNull();
  });

  test("need a name and a number", async () => {
    await openApp();
    await addContact(" ", "call me");
    expect(screen.getAllByRole("alert")).toHaveLength(2);
  });
});

test("About gives the version", async () => {
  await openSetting("About");
  expect(screen.getByText("Version 1.2.3")).toBeVisible();
});
