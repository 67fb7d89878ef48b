import { screen } from "@testing-library/react-native";
import { stampOf } from "@/lib/time/local-time";
import { TOMORROW } from "../support/builders";
import { newPhone, planned } from "../support/test-phone";
import {
  choose,
  launch,
  openSetting,
  openTab,
  pickTime,
  resume,
  setClock,
  tap,
  turn,
} from "../support/user";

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
    ["deny", /notifications are off/],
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
