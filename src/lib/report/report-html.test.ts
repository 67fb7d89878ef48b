import { ADULT, at, day, YESTERDAY } from "../../../tests/support/builders";
import { stampOf } from "../time/local-time";
import { paperFor } from "./paper";
import { reportHtml } from "./report-html";

const HOT = {
  maxTempC: 40,
  maxTempOrigin: "forecast",
  maxTempPlace: "Phoenix",
  maxRisk: 85,
  maxRiskOrigin: "indoor",
};
const checkIn = (time, symptom, date) => ({
  ...stampOf(at(time, date)),
  symptoms: [symptom],
  trend: null,
  riskScore: 80,
});

function html(report) {
  return reportHtml({
    name: "",
    made: stampOf(at("15:00")),
    days: [day(HOT)],
    checkIns: [],
    profile: null,
    units: "metric",
    paper: paperFor("GB"),
    ...report,
  });
}

test("a name prints as typed", () => {
  expect(html({ name: "<b>Ana & Jo</b>" })).toContain("&lt;b&gt;Ana &amp; Jo&lt;/b&gt;");
});

test("a temperature says where it came from, with its place", () => {
  expect(html()).toContain("40 °C<small>Forecast, Phoenix</small>");
});

test("a risk from an indoor reading is marked so", () => {
  expect(html()).toContain("85, Extreme<small>Typed indoors</small>");
});

test("only today is marked as unfinished", () => {
  expect(
    html({ days: [day({ dateKey: YESTERDAY }), day()] }).match(
      /[\w ]+(?=<small>Today, unfinished)/g,
    ),
  ).toEqual(["Fri 2 Jul"]);
});

test("a day over a fluid limit stands out", () => {
  const over = day({ totalMl: 1700, goalMl: 1500, limitMl: 1500 });
  expect(html({ days: [over] })).toContain(
    '<td class="over-limit">1700 of 1500 ml limit<small>Over limit',
  );
});

test("the profile names any fluid limit", () => {
  expect(html({ profile: { ...ADULT, fluidLimitMl: 1500 } })).toContain(
    "Fluid limit 1500 ml a day",
  );
});

test("an imperial report has no metric units", () => {
  expect(html({ units: "imperial", days: [day({ ...HOT, totalMl: 500 })] })).not.toMatch(
    /°C|\bml\b/,
  );
});

test("a week without data draws no broken numbers", () => {
  expect(html({ days: [day()] })).not.toMatch(/NaN|undefined|null|Infinity/);
});

test("it loads nothing from outside", () => {
  expect(html()).not.toMatch(/https?:|src=|url\(/);
});

test("it says that it is not medical advice", () => {
  expect(html()).toContain("not medical advice");
});

test("check-ins of a day that was left out are left out too", () => {
  expect(html({ checkIns: [checkIn("12:00", "headache", YESTERDAY)] })).not.toContain("Headache");
});

test("many check-ins are merged into a row a day, losing no symptom", () => {
  const checkIns = [checkIn("14:00", "vomiting"), ...Array(8).fill(checkIn("09:00", "headache"))];
  expect(html({ checkIns })).toMatch(/09:00–14:00 \(×9\).*▲ Headache; Vomiting/);
});

test.each([
  ["US", "letter"],
  ["DE", "A4"],
  [null, "A4"],
])("a phone from %s prints on %s", (region, name) => {
  expect(html({ paper: paperFor(region) })).toContain(`size: ${name}`);
});
