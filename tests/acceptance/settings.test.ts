import { screen } from "@testing-library/react-native";
import { TODAY, YESTERDAY } from "../support/builders";
import {
  addContact,
  button,
  changeCity,
  choose,
  openApp,
  openSetting,
  openTab,
  relaunch,
  resume,
  setClock,
  tap,
  textOf,
  turn,
  type,
} from "../support/user";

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

test("an own emergency number has a way back to automatic", async () => {
  await openSetting("Number to call");
  await type("Number to call instead", "15");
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
