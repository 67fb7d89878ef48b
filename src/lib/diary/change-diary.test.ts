import * as fc from "fast-check";
import { newPhone, onboard, query } from "../../../tests/support/test-phone";
import { allDays } from "../db/days";
import { editDrink, logDrink, removeDrink } from "../hydration/edit-drinks";
import { replan } from "../reminders/replan";
import { HOUR } from "../time/durations";
import { dateKeyOf, daysAfter } from "../time/local-time";
import { refreshWeather } from "../weather/refresh-weather";
import { catchUpDiary } from "./catch-up-diary";

const today = () => dateKeyOf(Date.now());

/** Each step acts on the app, and on `expected`, a plain map of the drinks that should exist. */
const STEPS = {
  log: ({ app, expected }, { id, amountMl }) => {
    logDrink(app, { id, amountMl, source: "custom" });
    if (!expected.has(id)) expected.set(id, { amountMl, dateKey: today() });
  },
  edit: ({ app, expected }, { drink, amountMl, daysBack }) => {
    if (!drink) return;
    const details = { amountMl, dateKey: daysAfter(today(), -daysBack), time: "00:00" };
    editDrink(app, { drink, details });
    expected.set(drink.id, details);
  },
  remove: ({ app, expected }, { drink }) => {
    if (!drink) return;
    removeDrink(app, drink);
    expected.delete(drink.id);
  },
  refresh: ({ app, phone }, { weather }) => {
    phone.world.weather = weather;
    return refreshWeather(app, { force: true });
  },
  passTime: ({ app, expected }, { hours }) => {
    jest.setSystemTime(Date.now() + hours * HOUR);
    catchUpDiary(app);
    for (const [id, { dateKey }] of expected)
      if (dateKey < daysAfter(today(), -6)) expected.delete(id);
  },
};

const anyStep = fc.record({
  name: fc.constantFrom("log", ...Object.keys(STEPS)),
  id: fc.nat(40).map(String),
  amountMl: fc.integer({ min: 50, max: 2000 }),
  daysBack: fc.nat(6),
  hours: fc.nat(80),
  weather: fc.constantFrom("hot", "mild", "throw"),
});

function totalsByDay(rows, amount) {
  const totals = {};
  for (const row of rows.filter(amount))
    totals[row.dateKey] = (totals[row.dateKey] ?? 0) + amount(row);
  return totals;
}

test("whatever happens, each day's total is the sum of its drinks", async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 10, maxLength: 30 }), async (steps) => {
      const phone = newPhone();
      const run = { phone, app: await onboard(phone), expected: new Map() };
      for (const step of steps) {
        const drinks = query(phone, "SELECT * FROM drinks");
        await STEPS[step.name](run, { ...step, drink: drinks[step.id % drinks.length] });
        await replan(run.app);

        expect(totalsByDay(allDays(run.app.db), (day) => day.totalMl)).toEqual(
          totalsByDay([...run.expected.values()], (drink) => drink.amountMl),
        );
      }
    }),
    { numRuns: 30 },
  );
});
