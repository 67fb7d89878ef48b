import { screen } from "@testing-library/react-native";
import { SECOND } from "@/lib/time/durations";
import { newPhone, planned } from "../support/test-phone";
import { button, choose, launch, relaunch, tap, textOf, turn, type, wait } from "../support/user";

async function start(conditions) {
  const phone = await launch(newPhone({ weather: "mild", ...conditions }));
  await tap("Get started");
  return phone;
}

async function finish() {
  await tap("Continue");
  await tap("Use my location");
  await tap("Allow notifications");
}

test("units are preset from the phone's region", async () => {
  await start({ region: "US" });
  expect(screen.getByRole("radio", { name: "Imperial" })).toBeChecked();
});

test("a weight typed with a comma sets the water goal", async () => {
  await start();
  await type("Weight (kg)", "93,5");
  await finish();
  expect(textOf("water-goal")).toBe("of 3250 ml goal");
});

test("switching units converts a weight already typed", async () => {
  await start();
  await type("Weight (kg)", "70");
  await choose("Imperial");
  expect(screen.getByLabelText("Weight (lb)")).toHaveDisplayValue("154.3");
});

test("an unreadable weight gets a message, and stays as typed", async () => {
  await start();
  await type("Weight (kg)", "seventy");
  await tap("Continue");
  expect(screen.getByText("Enter 30–250 kg")).toBeVisible();
  expect(screen.getByLabelText("Weight (kg)")).toHaveDisplayValue("seventy");
});

test("going back keeps the answers", async () => {
  await start();
  await type("Weight (kg)", "82");
  await tap("Back");
  await tap("Get started");
  expect(screen.getByLabelText("Weight (kg)")).toHaveDisplayValue("82");
});

test("a healthy adult is not asked about a fluid limit", async () => {
  await start();
  expect(screen.queryByText("Fluid limit")).toBeNull();
});

test("someone 65+ is asked about a fluid limit, which then caps the goal", async () => {
  await start();
  await choose("65+");
  await turn("Fluid limit", true);
  await type("Daily limit (ml)", "1,500");
  await finish();
  expect(textOf("water-goal")).toBe("of 1500 ml limit");
});

test("an under-18 with no weight is told that the goal is an adult's", async () => {
  await start();
  await choose("Under 18");
  expect(screen.getByText(/an adult's estimate/)).toBeVisible();
});

test("refusing location points to the city search", async () => {
  await start({ location: "deny" });
  await tap("Continue");
  await tap("Use my location");
  expect(screen.getByText(/Search for your city instead/)).toBeVisible();
});

test("a location that never answers gives up and says so", async () => {
  await start({ location: "hang" });
  await tap("Continue");
  await tap("Use my location");
  await wait(8 * SECOND);
  expect(screen.getByText(/Couldn't find your position/)).toBeVisible();
});

test("skipping everything still reaches Today, which asks for a place", async () => {
  await start();
  await tap("Continue");
  await tap("Skip for now");
  await tap("Not now");
  expect(button("Set location")).toBeVisible();
});

test("refusing notifications still reaches Today", async () => {
  await start({ notifications: "deny" });
  await finish();
  expect(textOf("today-place")).toBe("Phoenix");
});

test("allowing notifications starts the reminders", async () => {
  const phone = await start();
  await finish();
  expect(planned(phone, "water")).not.toEqual([]);
});

test("it is shown on the first launch only", async () => {
  const phone = await start();
  await finish();
  await relaunch(phone);
  expect(textOf("today-place")).toBe("Phoenix");
});
