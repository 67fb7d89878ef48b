import { air } from "../../../tests/support/builders";
import { fetchForecast } from "./fetch-forecast";
import { noProviderSource } from "./no-provider-source";

const PLACE = { lat: 1, lon: 2 };
const current = { ...air(34, 40, 7), feelsLikeC: 36 };
const noon = { ...air(34, 40, 7), time: "2027-07-02T12:00+05:30" };
const one = { ...noon, time: "2027-07-02T13:00+05:30" };

const check = (reply) => fetchForecast({ getForecast: async () => reply }, PLACE);

test("an hour keeps the place's UTC offset", async () => {
  const { hours } = await check({ current, hourly: [noon] });
  expect(hours).toMatchObject([{ at: Date.parse("2027-07-02T06:30Z"), utcOffsetMin: 330 }]);
});

test.each([{ tempC: null }, { humidityPct: undefined }, { tempC: NaN }, { tempC: -999 }])(
  "an hour with %o is dropped",
  async (gap) => {
    const { hours } = await check({ current, hourly: [noon, { ...one, ...gap }] });
    expect(hours).toHaveLength(1);
  },
);

test("missing UV is unknown, not zero", async () => {
  const { hours } = await check({ current, hourly: [{ ...noon, uvIndex: undefined }] });
  expect(hours[0].uvIndex).toBeNull();
});

test("hours come in order, once each", async () => {
  const { hours } = await check({ current, hourly: [one, noon, one] });
  expect(hours.map(({ at }) => at)).toEqual([Date.parse(noon.time), Date.parse(one.time)]);
});

test("a missing feels-like figure becomes the heat index", async () => {
  const forecast = await check({ current: { ...air(28, 90), feelsLikeC: null }, hourly: [noon] });
  expect(forecast.current.feelsLikeC).toBeCloseTo(34, 1);
});

test.each([
  ["nothing", null],
  ["no hours", { current, hourly: [] }],
  ["no current weather", { hourly: [noon] }],
  ["Fahrenheit", { current: { ...current, tempC: 104 }, hourly: [noon] }],
  ["times without an offset", { current, hourly: [{ ...noon, time: "2027-07-02T12:00" }] }],
])("a reply with %s counts as failed", async (_, reply) => {
  await expect(check(reply)).rejects.toThrow();
});

test("the release source has no forecast", async () => {
  await expect(fetchForecast(noProviderSource, PLACE)).rejects.toThrow("No weather provider");
});
