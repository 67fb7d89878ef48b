import { screen } from "@testing-library/react-native";
import { SECOND } from "@/lib/time/durations";
import { lastReport } from "../support/test-phone";
import {
  button,
  exportReport,
  openApp,
  openTab,
  press,
  relaunch,
  tap,
  tick,
  turn,
  type,
  wait,
} from "../support/user";

async function openExport(conditions) {
  const phone = await openApp(conditions);
  await openTab("Diary");
  await tap("Export PDF");
  return phone;
}

test("a drink logged a second before the export is in it", async () => {
  const phone = await openApp();
  await tap("Add 500 ml");
  await exportReport();
  expect(lastReport(phone)).toContain("500 of 3500 ml goal");
});

test("a day can be left out", async () => {
  const phone = await openExport();
  await tick(/^Yesterday/);
  await tap("Create PDF");
  expect(lastReport(phone)).not.toContain("Thu");
});

test("with no day chosen there is nothing to create", async () => {
  await openExport();
  for (const day of screen.getAllByRole("checkbox")) await press(day);
  expect(button("Create PDF")).toBeDisabled();
});

test.each([true, false])("the profile is in it only if chosen: %s", async (isIncluded) => {
  const phone = await openExport();
  await turn("Include profile", isIncluded);
  await tap("Create PDF");
  expect(lastReport(phone).includes("70 kg")).toBe(isIncluded);
});

test("it carries the name that was typed", async () => {
  const phone = await openExport();
  await type(/^Whose report/, "Ana & Jo");
  await tap("Create PDF");
  expect(lastReport(phone)).toContain("Ana &amp; Jo");
});

test("a failure gives a toast", async () => {
  const phone = await openExport();
  phone.reports.print.mockRejectedValueOnce(new Error("Out of space"));
  await tap("Create PDF");
  expect(phone.feedback.errorToast).toHaveBeenCalledWith("Couldn't create report");
});

test("Retry after a failure shares the report", async () => {
  const phone = await openExport();
  phone.reports.print.mockRejectedValueOnce(new Error("Out of space"));
  await tap("Create PDF");
  await tap("Retry");
  expect(phone.reports.share).toHaveBeenCalledTimes(1);
});

test("a print call that never answers ends in Retry", async () => {
  const phone = await openExport();
  phone.reports.print.mockReturnValue(new Promise(() => {}));
  await tap("Create PDF");
  await wait(20 * SECOND);
  expect(button("Retry")).toBeEnabled();
});

test("its file is left for the receiver, and removed at the next launch", async () => {
  const phone = await openExport();
  const events = [];
  phone.reports.removeAll.mockImplementation(async () => events.push("remove"));
  phone.reports.share.mockImplementation(async () => events.push("share"));
  await tap("Create PDF");
  events.push("launch");
  await relaunch(phone);
  expect(events).toEqual(["remove", "share", "launch", "remove"]);
});
