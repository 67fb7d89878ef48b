import { screen } from "@testing-library/react-native";
import { holdNextForecast, query, runBackgroundTask } from "../support/test-phone";
import {
  addContact,
  button,
  closeApp,
  openApp,
  openTab,
  pullToRefresh,
  tap,
  textOf,
  wait,
} from "../support/user";

async function usedPhone() {
  const phone = await openApp();
  await tap("Add 500 ml");
  await tap(/^How do you feel/);
  await tap("I feel fine");
  await tap("Done");
  await addContact("Office", "602 555 0100");
  await openTab("Today");
  return phone;
}

async function deleteAll() {
  await openTab("Settings");
  await tap("Delete all data");
  await tap("Delete everything");
}

function leftovers(phone) {
  const tables = query(phone, "SELECT name FROM sqlite_master WHERE type = 'table'");
  return [...phone.stored, ...tables.flatMap(({ name }) => query(phone, `SELECT * FROM ${name}`))];
}

test("nothing of the user's is left in either store", async () => {
  const phone = await usedPhone();
  await deleteAll();
  expect(leftovers(phone)).toEqual([]);
});

test("it returns to onboarding", async () => {
  await usedPhone();
  await deleteAll();
  expect(button("Get started")).toBeVisible();
});

test("notifications, the background task and report files go too", async () => {
  const phone = await usedPhone();
  phone.reports.removeAll.mockClear();
  await deleteAll();
  expect(phone.notifications.planned.size).toBe(0);
  expect(phone.background.stop).toHaveBeenCalled();
  expect(phone.reports.removeAll).toHaveBeenCalled();
});

test("nothing is left in memory for the next user", async () => {
  await usedPhone();
  await deleteAll();
  for (const step of ["Get started", "Continue", "Skip for now", "Not now"]) await tap(step);
  expect([textOf("today-place"), textOf("water-total"), textOf("water-goal")]).toEqual([
    "No location set",
    "0 ml",
    "of 2000 ml goal",
  ]);
});

test("a refresh still under way writes nothing afterwards", async () => {
  const phone = await usedPhone();
  const reply = holdNextForecast(phone);
  await pullToRefresh();
  await deleteAll();
  reply();
  await wait();
  expect(leftovers(phone)).toEqual([]);
});

test("a background task that still fires writes nothing", async () => {
  const phone = await usedPhone();
  await deleteAll();
  closeApp();
  await runBackgroundTask(phone);
  expect(leftovers(phone)).toEqual([]);
});

test("cancelling keeps everything", async () => {
  await usedPhone();
  await openTab("Settings");
  await tap("Delete all data");
  await tap("Cancel");
  expect(screen.getByText("Office")).toBeVisible();
});
