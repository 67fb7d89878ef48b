import { fireEvent, screen } from "@testing-library/react-native";
import {
  button,
  openApp,
  openTab,
  choose,
  pickTime,
  pullToRefresh,
  relaunch,
  tap,
  textOf,
  type,
  wait,
} from "../support/user";
import { query } from "../support/test-phone";

async function openHydration(conditions) {
  const phone = await openApp({ weather: "throw", ...conditions });
  await openTab("Hydration");
  return phone;
}

test("a preset gives a haptic tap", async () => {
  const phone = await openApp();
  await tap("Add 1 L");
  expect(phone.feedback.haptic).toHaveBeenCalledTimes(1);
});

test("twenty fast taps are twenty drinks", async () => {
  await openApp();
  for (let count = 0; count < 20; count++) fireEvent.press(button("Add 250 ml"));
  await wait();
  expect(textOf("water-total")).toBe("5000 ml");
});

test("drinks outlast the app", async () => {
  const phone = await openApp();
  await tap("Add 500 ml");
  await relaunch(phone);
  expect(textOf("water-total")).toBe("500 ml");
});

test("the ring and the line beside it give the percentage and what is left", async () => {
  await openHydration();
  await tap("Add 500 ml");
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ text: "20%" });
  expect(textOf("water-remaining")).toBe("1950 ml to go");
});

test("logging can be undone", async () => {
  await openApp();
  await tap("Add 250 ml");
  await tap("Add 1 L");
  await tap("Undo");
  expect(textOf("water-total")).toBe("250 ml");
});

test("a button deletes, as a swipe does", async () => {
  await openHydration();
  await tap("Add 250 ml");
  await tap("Delete 250 ml at 10:00");
  expect(textOf("water-total")).toBe("0 ml");
});

test("deleting can be undone", async () => {
  await openHydration();
  await tap("Add 250 ml");
  await tap("Delete 250 ml at 10:00");
  await tap("Undo delete");
  expect(textOf("water-total")).toBe("250 ml");
});

test("a custom amount in fluid ounces is stored in millilitres", async () => {
  const phone = await openHydration({ profile: { units: "imperial" } });
  await tap("Custom amount");
  await type("Amount (fl oz)", "16.9");
  await tap("Save");
  expect(query(phone, "SELECT amountMl FROM drinks")).toEqual([{ amountMl: 500 }]);
});

describe("editing a drink", () => {
  async function editGlass(conditions) {
    const phone = await openHydration(conditions);
    await tap(/^Add (250 ml|8.5 fl oz)/);
    await tap(/, 10:00$/);
    return phone;
  }

  test("changes its amount", async () => {
    await editGlass();
    await type("Amount (ml)", "330");
    await tap("Save");
    expect(textOf("water-total")).toBe("330 ml");
  });

  test("changes its time", async () => {
    await editGlass();
    await pickTime("Time", "08:15");
    await tap("Save");
    expect(button("250 ml, 08:15")).toBeVisible();
  });

  test("moves it to another day", async () => {
    await editGlass();
    await choose("Thu");
    await tap("Save");
    expect(button("Yesterday, 250 of 2450 ml goal")).toBeVisible();
    expect(button("Today, No drinks logged")).toBeVisible();
  });

  test("can't move it into the future", async () => {
    await editGlass();
    await pickTime("Time", "10:30");
    await tap("Save");
    expect(screen.getByText("Choose a time that has already passed")).toBeVisible();
  });

  test("untouched, in imperial units, changes nothing", async () => {
    const phone = await editGlass({ profile: { units: "imperial" } });
    const before = query(phone, "SELECT * FROM drinks");
    await tap("Save");
    expect(query(phone, "SELECT * FROM drinks")).toEqual(before);
  });
});

test("a forgotten drink can be added to a past day from the chart", async () => {
  await openHydration();
  await tap(/^Wed 30 Jun/);
  await tap("Add a drink");
  await type("Amount (ml)", "1 000");
  await tap("Save");
  expect(textOf("day-figures")).toContain("1000 of 2450 ml goal");
});

test("meeting the goal counts in the week's figures", async () => {
  await openHydration();
  for (let count = 0; count < 3; count++) await tap("Add 1 L");
  for (const figure of ["Daily average, 3000 ml", "Days met, 1 of 7", "Day streak, 1"]) {
    expect(screen.getByLabelText(figure)).toBeVisible();
  }
});

test("it shows how the goal was worked out", async () => {
  await openHydration({ weather: "hot", profile: { weightKg: 100, activity: "high" } });
  expect(textOf("goal-steps")).toMatch(
    /100 kg \+3500 ml.*95, Extreme \+1633 ml High activity \+500 ml.*Capped at 5000 ml −650 ml/,
  );
});

test("a cooler forecast doesn't take the goal below what has been drunk", async () => {
  const phone = await openApp({ time: "06:00" });
  for (let count = 0; count < 3; count++) await tap("Add 1 L");
  phone.world.weather = "mild";
  await pullToRefresh();
  expect(textOf("water-goal")).toBe("of 3000 ml goal");
});

test("too much in an hour is logged, with a caution", async () => {
  await openApp();
  await tap("Add 1 L");
  await tap("Add 500 ml");
  expect(textOf("water-total")).toBe("1500 ml");
  expect(screen.getByText(/^Slow down/)).toBeVisible();
});

test("going over a fluid limit is a warning, not a goal met", async () => {
  await openHydration({ profile: { fluidLimitMl: 800 } });
  await tap("Add 1 L");
  expect(textOf("water-remaining")).toBe("200 ml over your limit");
  expect(screen.queryByText(/ met/)).toBeNull();
});
