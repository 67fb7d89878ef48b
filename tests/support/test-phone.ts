import initSqlJs from "sql.js";
import { registerBackgroundWork } from "@/lib/background-work";
import { chooseCity, chooseGps } from "@/lib/places/locate";
import { searchCities } from "@/lib/places/search-cities";
import { finishOnboarding, saveProfile } from "@/lib/profile/save-profile";
import { askForNotifications } from "@/lib/reminders/edit-reminders";
import { replan } from "@/lib/reminders/replan";
import { runtimeFor } from "@/lib/runtime";
import { startUp } from "@/lib/start-up";
import { fakeWeatherSource, forecastAt } from "../../dev/fakeWeatherSource";
import { locationStandIn } from "../../dev/stand-ins/location";
import { notificationStandIn } from "../../dev/stand-ins/notifications";
import { sqliteFile } from "../../dev/stand-ins/sqlite";
import { WEATHER_DAYS } from "../../dev/weather-days";
import { newWorld } from "../../dev/world";
import { ADULT, at, TODAY } from "./builders";

let sqlJs;

// sql.js can't load once timers are fake.
beforeAll(async () => {
  sqlJs = await initSqlJs();
});

/** A phone with nothing on it. Its storage and its notifications outlive each run of the app. */
export function newPhone({ time = "10:00", date = TODAY, region = "GB", ...outside } = {}) {
  jest.useFakeTimers({ now: at(time, date) });
  const now = () => Date.now();
  const world = { ...newWorld(), ...outside };
  const source = fakeWeatherSource(world, now);

  const phone = {
    world,
    region,
    now,
    /** A statement that matches this fails. */
    failingSql: null,
    stored: new Map(),
    databaseFile: sqliteFile(sqlJs, {
      onStatement: (sql) => {
        if (phone.failingSql?.test(sql)) throw new Error("disk I/O error");
      },
    }),
    settingsStorage: {
      getItem: jest.fn(async (key) => phone.stored.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void phone.stored.set(key, value)),
      removeItem: async (key) => void phone.stored.delete(key),
    },
    weather: { ...source, getForecast: jest.fn(source.getForecast) },
    location: locationStandIn(world, now),
    notifications: notificationStandIn(world, now),
    background: {
      define: jest.fn(),
      start: jest.fn(async () => {}),
      stop: jest.fn(async () => {}),
    },
    reports: {
      print: jest.fn(async (_html, _paper, fileName) => `file:///${fileName}`),
      share: jest.fn(async () => {}),
      removeAll: jest.fn(async () => {}),
    },
    feedback: { errorToast: jest.fn(), haptic: jest.fn() },
    openUrl: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    hideSplash: jest.fn(),
    activeListeners: new Set(),
    onlineListeners: new Set(),
  };
  return phone;
}

/** What the entry does in a new process, which shares no memory with the last. */
export function startProcess(phone, TimePicker) {
  const subscribe = (listeners, listener) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  const services = {
    ...phone,
    TimePicker,
    phone: {
      openUrl: phone.openUrl,
      openSettings: phone.openSettings,
      hideSplash: phone.hideSplash,
      appVersion: "1.2.3",
      region: () => phone.region,
      onActiveChange: (listener) => subscribe(phone.activeListeners, listener),
      onOnlineChange: (listener) => {
        listener(phone.world.isOnline);
        return subscribe(phone.onlineListeners, listener);
      },
    },
  };
  registerBackgroundWork(services);
  return services;
}

/** Goes through onboarding without its screens. It follows GPS unless given a city. */
export async function onboard(phone, { profile, city } = {}) {
  const app = runtimeFor(startProcess(phone));
  await startUp(app);
  await saveProfile(app, { ...ADULT, ...profile });
  await (city ? chooseCity(app, searchCities(city)[0]) : chooseGps(app));
  await askForNotifications(app);
  await finishOnboarding(app);
  await replan(app);
  return app;
}

/** Makes the next forecast wait. Returns the way to let it arrive. */
export function holdNextForecast(phone) {
  let arrive;
  phone.weather.getForecast.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
  return () => arrive(forecastAt(WEATHER_DAYS.hot, Date.now(), 0));
}

export function query(phone, sql) {
  return phone.databaseFile.open().getAllSync(sql, []);
}

export function planned(phone, kind) {
  return [...phone.notifications.planned.values()]
    .filter((each) => each.kind === kind)
    .sort((a, b) => a.at - b.at);
}

export function showing(phone, kind) {
  return phone.notifications.showing().filter((each) => each.kind === kind);
}

export function lastReport(phone) {
  return phone.reports.print.mock.lastCall[0];
}

/** Runs the background task in a new process, with no React tree. */
export function runBackgroundTask(phone) {
  startProcess(phone);
  return phone.background.define.mock.lastCall[0]();
}
