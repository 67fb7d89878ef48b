import { screen } from "@testing-library/react-native";
import { HOUR, MINUTE } from "@/lib/time/durations";
import { clockTimeOf } from "@/lib/time/local-time";
import { TODAY, TOMORROW } from "../support/builders";
import { planned, query } from "../support/test-phone";
import {
  openApp,
  openTab,
  press,
  relaunch,
  resume,
  setClock,
  tap,
  textOf,
  type,
  wait,
} from "../support/user";

async function drinkAt(time, date) {
  const phone = await openApp({ time, date, weather: "mild" });
  await tap("Add 500 ml");
  return phone;
}

test.each(["America/Phoenix", "Asia/Kolkata"])(
  "an open app turns over at midnight in %s",
  async (zone) => {
    setTimeZone(zone);
    await drinkAt("23:58");
    await wait(MINUTE);
    expect(textOf("water-total")).toBe("500 ml");
    await wait(MINUTE);
    expect(textOf("water-total")).toBe("0 ml");
  },
);

test("an app resumed on a new day has turned over", async () => {
  const phone = await drinkAt("22:00");
  setClock("07:00", TOMORROW);
  await resume(phone);
  expect(textOf("water-total")).toBe("0 ml");
});

test("the purge runs when the day turns, without a launch", async () => {
  const phone = await drinkAt("10:00");
  setClock("23:59", "2027-07-08");
  await resume(phone);
  await wait(MINUTE);
  expect(query(phone, "SELECT * FROM drinks")).toEqual([]);
});

describe.each([
  ["forward", "2027-03-28", 23],
  ["back", "2027-10-31", 25],
])("the day that London's clocks go %s", (_, date, hours) => {
  beforeEach(() => setTimeZone("Europe/London"));

  test(`lasts ${hours} hours`, async () => {
    await drinkAt("00:00", date);
    await wait(hours * HOUR - MINUTE);
    expect(textOf("water-total")).toBe("500 ml");
    await wait(MINUTE);
    expect(textOf("water-total")).toBe("0 ml");
  });

  test("has its first reminder at 08:00 on the new clock", async () => {
    const phone = await openApp({ time: "00:00", date });
    expect(clockTimeOf(planned(phone, "water")[0].at)).toBe("08:00");
  });

  test("ends a diary of seven distinct dates", async () => {
    await openApp({ time: "23:30", date });
    await openTab("Diary");
    expect(
      new Set(screen.getAllByTestId(/^diary-day-/).map((card) => card.props.testID)).size,
    ).toBe(7);
  });
});

test("a saved city's midnight doesn't take the day's heat away", async () => {
  setTimeZone("Europe/London");
  const phone = await openApp({ city: "Delhi", placeOffsetMin: 330, time: "02:00" });
  setClock("20:00");
  await resume(phone);
  expect(textOf("water-goal")).toBe("of 3500 ml goal");
});

test("after a flight, editing only a drink's amount doesn't move it", async () => {
  const phone = await drinkAt("22:00");
  setTimeZone("Asia/Tokyo");
  await relaunch(phone);
  await openTab("Diary");
  await press(screen.getByTestId(`diary-day-${TODAY}`));
  await tap("500 ml, 22:00");
  await type("Amount (ml)", "400");
  await tap("Save");
  expect(query(phone, "SELECT dateKey, time, amountMl FROM drinks")).toEqual([
    { dateKey: TODAY, time: "22:00", amountMl: 400 },
  ]);
});

test("back over the date line, tomorrow's drinks are kept until their day comes again", async () => {
  setTimeZone("Pacific/Auckland");
  const phone = await drinkAt("09:00", TOMORROW);
  setTimeZone("Pacific/Honolulu");
  await relaunch(phone);
  expect(textOf("water-total")).toBe("0 ml");

  setClock("09:00", TOMORROW);
  await resume(phone);
  expect(textOf("water-total")).toBe("500 ml");
});
