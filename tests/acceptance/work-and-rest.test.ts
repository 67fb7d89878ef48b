import { screen } from "@testing-library/react-native";
import { MINUTE } from "@/lib/time/durations";
import { clockTimeOf } from "@/lib/time/local-time";
import { planned, runBackgroundTask, showing } from "../support/test-phone";
import {
  button,
  changeCity,
  choose,
  closeApp,
  enterReading,
  openApp,
  openTab,
  relaunch,
  resume,
  setClock,
  tap,
  textOf,
  wait,
} from "../support/user";

const alerts = (phone) =>
  planned(phone, "shift").map(({ at, title }) => `${clockTimeOf(at)} ${title}`);

/** NIOSH's example: 90 °F, cloudy, 50%, moderate work. */
async function planExample({ profile, ...conditions } = {}) {
  const phone = await openApp({
    weather: "throw",
    profile: { units: "imperial", ...profile },
    ...conditions,
  });
  await enterReading({ temperature: "90", humidity: "50" });
  await tap(/^Work and rest/);
  await choose("Cloudy");
  return phone;
}

async function startExample(conditions) {
  const phone = await planExample(conditions);
  await tap("Start shift");
  return phone;
}

test("NIOSH's example gives 30 and 30, with a drinking rate", async () => {
  await planExample();
  expect(textOf("work-plan")).toMatch(/Work 30 min, rest 30 min.*every 15–20 minutes/s);
});

test("nobody with a fluid limit is given a drinking rate", async () => {
  await planExample({ profile: { fluidLimitMl: 1500 } });
  expect(textOf("work-plan")).not.toMatch(/Drink|fl oz/);
});

test("Normal in very humid heat comes with the label's advice", async () => {
  await openApp({ weather: "throw" });
  await enterReading({ temperature: "35", humidity: "80" });
  await tap(/^Work and rest/);
  await choose("Light");
  await choose("Shade");
  expect(textOf("work-plan")).toMatch(/Normal breaks.*80, Extreme. Avoid going out/s);
});

test("Caution offers no shift", async () => {
  await planExample();
  await choose("Full sun");
  expect(screen.queryByText("Start shift")).toBeNull();
});

test.each([{ ageBand: "65plus" }, { ageBand: "under18" }, { heatSensitive: true }])(
  "%j is told to avoid work instead",
  async (profile) => {
    await openApp({ profile });
    await tap(/^Work and rest/);
    expect(screen.getByText("Avoid work in this heat")).toBeVisible();
  },
);

test("without a fresh reading it asks for one", async () => {
  await openApp({ weather: "throw" });
  await openTab("Timeline");
  await tap(/^Work and rest/);
  expect(screen.getByText("No fresh reading")).toBeVisible();
});

test("on a mild day, Today doesn't bring it up", async () => {
  await openApp({ weather: "mild" });
  expect(screen.queryByText("Work and rest")).toBeNull();
});

describe("a shift", () => {
  test("counts down", async () => {
    await startExample();
    await wait(MINUTE);
    expect(screen.getByRole("timer")).toHaveTextContent(/^29:0[01]$/);
  });

  test("notifies at each change, and asks for a reading after an hour", async () => {
    const phone = await startExample();
    expect(alerts(phone).slice(0, 4)).toEqual([
      "10:30 Time to rest",
      "11:00 Take a new reading",
      "11:00 Rest is over",
      "11:30 Time to rest",
    ]);
  });

  test("ends after 12 hours", async () => {
    const phone = await startExample();
    expect(alerts(phone).at(-1)).toBe("22:00 Shift ended");
  });

  test("shares the limit of 48 with the reminders", async () => {
    const phone = await startExample({ time: "07:00" });
    expect(phone.notifications.planned.size).toBe(48);
  });

  test("survives closing the app", async () => {
    const phone = await startExample();
    setClock("10:40");
    await relaunch(phone);
    expect(button(/^Resting, 20:0/)).toBeVisible();
  });

  test("asks on Today for a reading once its own is an hour old", async () => {
    const phone = await startExample();
    setClock("11:05");
    await relaunch(phone);
    expect(button(/Take a new reading/)).toBeVisible();
  });

  test("follows a newer reading", async () => {
    const phone = await startExample();
    await enterReading({ temperature: "93", humidity: "50" });
    expect(alerts(phone)[0]).toBe("10:20 Time to rest");
  });

  test("follows a change of sun", async () => {
    await startExample();
    await choose("Full sun");
    expect(screen.getByText("Stop work now")).toBeVisible();
  });

  test("ignores the weather of a city that is only looked at", async () => {
    const phone = await startExample({ time: "14:00" });
    await tap("Back");
    phone.world.weather = "hot";
    await changeCity("Dubai");
    expect(alerts(phone)[0]).toBe("14:30 Time to rest");
  });

  test("is told to stop even when other notifications fail", async () => {
    const phone = await startExample();
    jest.spyOn(phone.notifications, "schedule").mockRejectedValue(new Error("Refused"));
    await enterReading({ temperature: "100", humidity: "50" });
    expect(showing(phone, "shift")).toMatchObject([{ title: "Stop work now" }]);
  });

  test("has no timer at Normal", async () => {
    await startExample();
    await enterReading({ temperature: "75", humidity: "30" });
    expect(screen.getByText("On shift")).toBeVisible();
    expect(screen.queryByRole("timer")).toBeNull();
  });

  test("is ended by Caution, with an alert to stop", async () => {
    const phone = await startExample();
    await enterReading({ temperature: "100", humidity: "50" });
    expect(screen.getByText("Stop work now")).toBeVisible();
    expect([showing(phone, "shift").map(({ title }) => title), alerts(phone)]).toEqual([
      ["Stop work now"],
      [],
    ]);
  });

  test("is stopped by hotter weather while the app is closed", async () => {
    const phone = await startExample();
    closeApp();
    phone.world.weather = "hot";
    setClock("14:00");
    await runBackgroundTask(phone);
    expect(showing(phone, "shift").at(-1).title).toBe("Stop work now");
  });

  test("that the user ends leaves no alerts", async () => {
    const phone = await startExample();
    await tap("End shift");
    await tap("End it");
    expect(alerts(phone)).toEqual([]);
  });

  test("with exact alarms refused says so, and still alerts", async () => {
    const phone = await startExample({ notifications: "inexact" });
    expect(button("Allow exact alarms")).toBeVisible();
    expect(alerts(phone)[0]).toBe("10:30 Time to rest");
  });

  test("gets exact alerts once they are allowed", async () => {
    const phone = await startExample({ notifications: "inexact" });
    phone.world.notifications = "allow";
    await resume(phone);
    expect(planned(phone, "shift")[0].exact).toBe(true);
  });
});
