import { expect } from "@playwright/test";
import { test } from "./preview";

test("a new user gets from onboarding to the peak of the Phoenix day", async ({ page, tap }) => {
  await page.goto("/?time=14:00");
  for (const step of ["Get started", "Continue", "Use my location", "Allow notifications"])
    await tap(step);
  await expect(page.getByTestId("today-risk-score")).toHaveText("90");

  await page.getByTestId("tab-timeline").click();
  await page.getByText("Peak ›").click();
  await expect(page.getByTestId("peak-detail")).toContainText("11:00–19:00");
});

test("with the weather failing, a typed reading gives a score", async ({ page, tap }) => {
  await page.goto("/?sample=empty&weather=throw");
  await tap("Enter a reading");
  await expect(page.getByLabel("Air temperature")).toBeFocused();
  await page.keyboard.type("34");
  await page.getByLabel("Humidity").fill("40");
  await page.getByLabel("UV index").fill("7");
  await tap("Save");
  await expect(page.getByLabel("Heat risk 64, High")).toBeVisible();
});

test("a field chosen while its sheet is still appearing keeps the focus", async ({ page, tap }) => {
  await page.goto("/?sample=empty&weather=throw");
  await page.addStyleTag({ content: "* { animation-play-state: paused !important }" });
  await tap("Enter a reading");
  await page.getByLabel("Humidity").focus();
  await page.evaluate(() => document.getAnimations().forEach((fade) => fade.finish()));
  await page.getByRole("dialog").waitFor();
  await expect(page.getByLabel("Humidity")).toBeFocused();
});

test("a drink survives a reload", async ({ page, tap }) => {
  await page.goto("/?sample=empty&time=10:00");
  await tap("Add 500 ml");
  await expect(page.getByTestId("water-total")).toHaveText("500 ml");
  await page.waitForFunction(() => previewDatabase.isSaved);
  await page.reload();
  await expect(page.getByTestId("water-total")).toHaveText("500 ml");
});

test("dragging a drink to the left deletes it", async ({ page, tap }) => {
  await page.goto("/?sample=empty&time=10:00");
  await tap("Add 250 ml");
  await page.getByTestId("tab-hydration").click();
  // The row is drawn a moment before it can be swiped.
  await page.getByText("Delete", { exact: true }).waitFor({ state: "attached" });
  const { y } = await page.getByTestId("drink-row").boundingBox();
  await page.mouse.move(280, y + 20);
  await page.mouse.down();
  await page.mouse.move(60, y + 20, { steps: 10 });
  await page.mouse.up();
  await expect(page.getByText("Deleted 250 ml")).toBeVisible();
  await expect(page.getByText("Edit drink")).toBeHidden();
});

test("score, insight and presets fit a 390 × 844 phone without scrolling", async ({ page }) => {
  const notchAndHomeBar = 47 + 34;
  await page.setViewportSize({ width: 390, height: 844 - notchAndHomeBar });
  await page.goto("/?sample=empty&time=14:00");
  for (const part of [
    page.getByTestId("today-risk-score"),
    page.getByTestId("today-insight"),
    page.getByLabel("Add 1 L"),
  ]) {
    await expect(part).toBeInViewport({ ratio: 1 });
  }
});

test("on a small phone the call button stays in view while first aid scrolls", async ({
  page,
  tap,
}) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/?sample=empty");
  await tap(/^Emergency$/);
  await page.getByText("Never leave anyone").scrollIntoViewIfNeeded();
  await expect(page.getByLabel("Call emergency number")).toBeInViewport({ ratio: 1 });
});

test("a full week's report prints on one page", async ({ page, tap }) => {
  await page.goto("/?sample=limited&time=18:00");
  await page.getByTestId("tab-diary").click();
  await tap("Export PDF");
  const [report] = await Promise.all([page.waitForEvent("popup"), tap("Create PDF")]);
  await report.getByText("not medical advice").waitFor();
  const pdf = await report.pdf({ preferCSSPageSize: true });
  expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(1);
});
