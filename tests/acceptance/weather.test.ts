import { act, screen } from "@testing-library/react-native";
import { MINUTE, SECOND } from "@/lib/time/durations";
import { POSITIONS } from "../../dev/world";
import { TOMORROW } from "../support/builders";
import { holdNextForecast, query } from "../support/test-phone";
import {
  button,
  changeCity,
  openApp,
  openTab,
  pullToRefresh,
  relaunch,
  resume,
  setClock,
  tap,
  textOf,
  wait,
} from "../support/user";

async function reopenOffline(phone, time, date) {
  phone.world.weather = "throw";
  setClock(time, date);
  await relaunch(phone);
}

test("in the evening, Today warns of a hot night", async () => {
  await openApp({ time: "20:30" });
  expect(screen.getByText("No cooler than 29.4 °C before dawn")).toBeVisible();
});

describe("the cache", () => {
  test.each([
    ["10:14", 1],
    ["10:16", 2],
  ])("opened at 10:00 and again at %s, the source is asked %d time(s)", async (time, calls) => {
    const phone = await openApp();
    setClock(time);
    await relaunch(phone);
    expect(phone.weather.getForecast).toHaveBeenCalledTimes(calls);
  });

  test("pulling to refresh ignores it", async () => {
    const phone = await openApp();
    phone.world.weather = "mild";
    await pullToRefresh();
    expect(textOf("today-risk-label")).toBe("Low");
  });

  test("its age is shown", async () => {
    await openApp();
    await wait(8 * MINUTE);
    expect(textOf("today-source")).toMatch(/updated [78] min ago/);
  });

  test("an app left open keeps it current", async () => {
    await openApp({ time: "11:50", weather: "peak" });
    await wait(21 * MINUTE);
    expect(textOf("today-risk-label")).toBe("High");
  });
});

describe("without a reply", () => {
  test.each(["throw", "empty"])("a source set to %s gives Weather unavailable", async (weather) => {
    await openApp({ weather });
    expect(screen.getByText("Weather unavailable")).toBeVisible();
  });

  test("a source that hangs is given 10 seconds", async () => {
    await openApp({ weather: "hang" });
    await wait(9 * SECOND);
    expect(screen.getByText("Checking the weather…")).toBeVisible();
    await wait(SECOND);
    expect(screen.getByText("Weather unavailable")).toBeVisible();
  });

  test("Retry brings the weather once it is back", async () => {
    const phone = await openApp({ weather: "throw" });
    phone.world.weather = "mild";
    await tap("Retry");
    expect(textOf("today-risk-label")).toBe("Low");
  });

  test("a refresh that the user asked for says that it failed", async () => {
    const phone = await openApp({ weather: "throw" });
    await pullToRefresh();
    expect(phone.feedback.errorToast).toHaveBeenCalledWith("Couldn't get the weather");
  });

  test("reconnecting brings it without a tap", async () => {
    const phone = await openApp({ isOnline: false, weather: "mild" });
    phone.world.isOnline = true;
    act(() => phone.onlineListeners.forEach((listener) => listener(true)));
    await wait();
    expect(textOf("today-risk-label")).toBe("Low");
  });

  test("a recent reading stays, marked as earlier", async () => {
    await reopenOffline(await openApp({ time: "06:00" }), "06:30");
    expect(screen.getByLabelText("Earlier heat risk 36, Moderate")).toBeVisible();
  });

  test("a dawn score doesn't stand for the afternoon's", async () => {
    await reopenOffline(await openApp({ time: "06:00" }), "14:10");
    expect([textOf("today-risk-score"), textOf("today-source")]).toEqual([
      "90",
      "Forecast for this hour",
    ]);
  });

  test("a reading from an earlier day shows its date", async () => {
    await reopenOffline(await openApp({ weather: "peak" }), "09:00", TOMORROW);
    expect(screen.getByText("Offline – showing data from Fri 2 Jul, 10:00")).toBeVisible();
  });

  test("an earlier day's hours are never drawn as today's", async () => {
    await reopenOffline(await openApp({ weather: "peak" }), "09:00", TOMORROW);
    await openTab("Timeline");
    expect(screen.queryByText("Risk by the hour")).toBeNull();
  });

  test("an offline morning uses the hours stored the day before", async () => {
    await reopenOffline(await openApp({ time: "20:00" }), "07:00", TOMORROW);
    expect(textOf("today-insight")).toBe("Safest window outdoors: 07:00–11:00");
  });
});

describe("places", () => {
  test("the source gets coordinates rounded to two decimals", async () => {
    const phone = await openApp();
    expect(phone.weather.getForecast).toHaveBeenCalledWith(33.45, -112.07);
  });

  test("the old city's weather never shows under the new name", async () => {
    const phone = await openApp();
    phone.world.weather = "throw";
    await changeCity("Oslo");
    expect(screen.getByText("Weather unavailable")).toBeVisible();
  });

  test("looking at another city and coming back leaves the goal as it was", async () => {
    const phone = await openApp({ city: "Phoenix", time: "07:00" });
    phone.world.weather = "mild";
    await changeCity("Oslo");
    await changeCity("Phoenix");
    expect(textOf("water-goal")).toBe("of 3500 ml goal");
  });

  test("a late reply for the old city is dropped", async () => {
    const phone = await openApp({ weather: "throw" });
    const reply = holdNextForecast(phone);
    await tap("Retry");
    await changeCity("Oslo");
    reply();
    await wait();
    expect(query(phone, "SELECT * FROM readings")).toEqual([]);
  });

  test("after a move, the old place's weather is not shown", async () => {
    const phone = await openApp();
    Object.assign(phone.world, { position: POSITIONS.bangkok, weather: "throw" });
    await resume(phone);
    expect(textOf("today-place")).toBe("Bangkok");
    expect(screen.getByText("Weather unavailable")).toBeVisible();
  });

  test("a short trip offline keeps the stored weather", async () => {
    const phone = await openApp();
    phone.world.position = { lat: 33.5, lon: -112.1 };
    await reopenOffline(phone, "10:30");
    expect(textOf("today-risk-label")).toBe("High");
  });

  test("with location withdrawn, the saved city takes over", async () => {
    const phone = await openApp({ city: "Oslo" });
    await openTab("Settings");
    await tap(/^Location/);
    await tap("Use my location");
    await openTab("Today");
    phone.world.location = "deny";
    await resume(phone);
    expect(textOf("today-place")).toBe("Oslo · location is off");
  });

  test("with location withdrawn and no saved city, Today asks for a place", async () => {
    const phone = await openApp();
    phone.world.location = "deny";
    await resume(phone);
    expect(button("Set location")).toBeVisible();
  });

  test("launch doesn't wait for a location that never answers", async () => {
    const phone = await openApp();
    phone.world.location = "hang";
    await relaunch(phone);
    expect(textOf("today-risk-label")).toBe("High");
  });

  test("when location never answers, the last place is kept and marked", async () => {
    const phone = await openApp();
    phone.world.location = "hang";
    await resume(phone);
    await wait(8 * SECOND);
    expect(textOf("today-place")).toBe("Phoenix · no GPS signal");
  });
});
