import { screen } from "@testing-library/react-native";
import { clockTimeOf } from "@/lib/time/local-time";
import { TODAY } from "../support/builders";
import { lastReport, planned } from "../support/test-phone";
import {
  button,
  choose,
  exportReport,
  openApp,
  openTab,
  press,
  resume,
  setClock,
  tap,
  textOf,
  tick,
} from "../support/user";

async function report(symptom) {
  const phone = await openApp({ time: "14:00" });
  await tap(/^How do you feel/);
  await tick(symptom);
  return phone;
}

async function saveHeadache() {
  const phone = await report("Headache");
  await tap("Save and see what to do");
  await tap("Done");
  return phone;
}

async function openRecheck() {
  const phone = await saveHeadache();
  setClock("14:31");
  await resume(phone);
  await tap("How do you feel now?");
  return phone;
}

async function openToday() {
  await openTab("Diary");
  await press(screen.getByTestId(`diary-day-${TODAY}`));
}

test("a sign of heat stroke goes straight to the call button", async () => {
  await report(/^Confusion/);
  await tap("Get help now");
  expect(button(/^Call emergency number/)).toBeVisible();
});

test("it does so even if the check-in can't be saved", async () => {
  const phone = await report("Vomiting");
  phone.failingSql = /INSERT/;
  await tap("Get help now");
  expect(button(/^Call emergency number/)).toBeVisible();
});

test("a sign of exhaustion gives the cooling steps", async () => {
  await report("Dizziness");
  await tap("Save and see what to do");
  expect(screen.getByText("Wet the skin and fan it.")).toBeVisible();
});

test("a prompt to check again follows in 30 minutes", async () => {
  const phone = await saveHeadache();
  expect(planned(phone, "recheck").map(({ at }) => clockTimeOf(at))).toEqual(["14:30"]);
});

test("being no better at the recheck goes to the call button", async () => {
  await openRecheck();
  await choose("No better");
  await tap("Get help now");
  expect(button(/^Call emergency number/)).toBeVisible();
});

test("feeling fine at the recheck ends the prompts", async () => {
  await openRecheck();
  await tap("I feel fine");
  await tap("Done");
  expect(screen.queryByText(/feel now|Check in again/)).toBeNull();
});

test("the Diary has it, with its time and the risk at that moment", async () => {
  await saveHeadache();
  await openToday();
  expect(textOf("check-in-list")).toContain("Headache 14:00 · Risk 90, Extreme");
});

test("the report has it", async () => {
  const phone = await saveHeadache();
  await exportReport();
  expect(lastReport(phone)).toMatch(/14:00.*Risk 90, Extreme.*Headache/);
});

test("removing it also withdraws its prompt", async () => {
  const phone = await saveHeadache();
  await openToday();
  await tap("Remove the 14:00 check-in");
  await tap("Remove");
  expect(screen.queryByTestId("check-in-list")).toBeNull();
  expect(planned(phone, "recheck")).toEqual([]);
});
