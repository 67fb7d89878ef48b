import { saveCheckIn } from "@/lib/check-in/edit-check-ins";
import { saveContact } from "@/lib/emergency/emergency-setting";
import { logDrink } from "@/lib/hydration/edit-drinks";
import { chooseGps } from "@/lib/places/locate";
import { deleteAllData } from "@/lib/privacy/delete-all-data";
import type { Profile } from "@/lib/profile/profile";
import { finishOnboarding, saveProfile } from "@/lib/profile/save-profile";
import { askForNotifications } from "@/lib/reminders/edit-reminders";
import { replan } from "@/lib/reminders/replan";
import { runtimeFor, type Runtime } from "@/lib/runtime";
import { DAY, HOUR } from "@/lib/time/durations";
import { dateKeyOf, instantOf } from "@/lib/time/local-time";
import { phoneOffsetMin } from "@/lib/time/place-clock";
import { weekEnding } from "@/lib/time/week";
import { refreshWeather } from "@/lib/weather/refresh-weather";
import { forecastAt } from "./fakeWeatherSource";
import type { Rig } from "./rig";
import { WEATHER_DAYS, type WeatherDays } from "./weather-days";

/** At a `density` of 1, a week has hourly readings and ten drinks a day. */
type Sample = { profile: Partial<Profile>; density: number; drinkMl: number };

export const SAMPLES = {
  empty: { profile: {}, density: 0, drinkMl: 0 },
  week: { profile: {}, density: 1, drinkMl: 330 },
  limited: {
    profile: { weightKg: 60, ageBand: "65plus", heatSensitive: true, fluidLimitMl: 1500 },
    density: 1,
    drinkMl: 140,
  },
  tenfold: { profile: {}, density: 10, drinkMl: 80 },
} satisfies Record<string, Sample>;

const { hot, humid, mild, peak } = WEATHER_DAYS;
const PATTERN = [
  { weather: mild, thirst: 0.8 },
  { weather: peak, thirst: 0.7 },
  { weather: humid, thirst: 1 },
  { weather: hot, thirst: 0.9 },
  { weather: hot, thirst: 1.2 },
  { weather: peak, thirst: 1.1 },
  { weather: mild, thirst: 1 },
];

/** Replaces all data, by living through the week with the app's own use cases. */
export async function loadSample({ services }: Rig, name: keyof typeof SAMPLES): Promise<void> {
  const app = runtimeFor(services);
  const sample: Sample = SAMPLES[name];
  await deleteAllData(app);
  await saveProfile(app, { units: "metric", weightKg: 70, ...sample.profile });
  await chooseGps(app);
  await askForNotifications(app);
  if (sample.density > 0) await liveWeek(app, sample);
  // Plans queued on those past clocks must run out while there is still no user to plan for.
  await replan(app);
  await finishOnboarding(app);
}

async function liveWeek(app: Runtime, { density, drinkMl }: Sample): Promise<void> {
  const moments = (from: number, span: number, count: number): Runtime[] =>
    Array.from({ length: count }, (_, index) => from + (index * span) / count)
      .filter((at) => at < app.now())
      .map((at) => ({ ...app, now: () => at }));

  for (const [index, dateKey] of weekEnding(dateKeyOf(app.now())).entries()) {
    const { weather, thirst } = PATTERN[index]!;
    for (const then of moments(instantOf(dateKey, "00:00"), DAY, 24 * density))
      await readWeather(then, weather);
    for (const then of moments(instantOf(dateKey, "07:10"), 13 * HOUR, 10 * density)) {
      logDrink(then, { amountMl: Math.round((drinkMl * thirst) / 10) * 10, source: "custom" });
    }
  }

  const twoDaysAgo = { ...app, now: () => instantOf(dateKeyOf(app.now() - 2 * DAY), "14:20") };
  saveCheckIn(twoDaysAgo, { symptoms: ["headache", "dizziness"], trend: null, riskScore: 90 });
  await saveContact(app, { label: "Site office", phone: "602 555 0100" });
}

async function readWeather(app: Runtime, days: WeatherDays): Promise<void> {
  const forecast = forecastAt(days, app.now(), phoneOffsetMin(app.now()));
  const weather = { ...app.weather, getForecast: async () => forecast };
  await refreshWeather({ ...app, weather }, { force: true, useSavedPlace: true });
}
