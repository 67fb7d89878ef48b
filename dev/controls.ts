import { runtimeFor } from "@/lib/runtime";
import { startUp } from "@/lib/start-up";
import { DAY, HOUR } from "@/lib/time/durations";
import { dateKeyOf, instantOf } from "@/lib/time/local-time";
import { refreshWeather } from "@/lib/weather/refresh-weather";
import type { Rig } from "./rig";
import { loadSample, SAMPLES } from "./samples";
import { SCENARIOS } from "./scenarios";
import { POSITIONS, type World } from "./world";

type Control = { options: string[]; apply: (rig: Rig, value: string) => void | Promise<void> };

const JUMPS: Record<string, number> = { "next hour": HOUR, "next day": DAY };

function oneOf<Option extends string>(
  options: Option[],
  apply: (rig: Rig, option: Option) => void | Promise<void>,
): Control {
  return {
    options,
    apply: (rig, value) => {
      const option = options.find((each) => each === value);
      return option
        ? apply(rig, option)
        : console.warn(`"${value}" is not one of ${options.join(", ")}`);
    },
  };
}

function setting<Key extends "weather" | "location" | "notifications">(
  key: Key,
  options: World[Key][],
): Control {
  return oneOf(options, ({ world }, option) => {
    world[key] = option;
  });
}

function namesOf<Name extends string>(table: Record<Name, unknown>): Name[] {
  return Object.keys(table) as Name[];
}

/** Each is a row of the dev control and a parameter of the preview's address. They apply in order. */
export const CONTROLS: Record<string, Control> = {
  weather: setting("weather", ["hot", "peak", "humid", "mild", "throw", "hang", "empty"]),
  time: {
    options: ["06:30", "10:00", "14:00", "20:30", ...namesOf(JUMPS), "real"],
    apply: setTime,
  },
  network: oneOf(["online", "offline"], ({ world }, state) => {
    world.isOnline = state === "online";
  }),
  location: setting("location", ["allow", "deny", "hang"]),
  position: oneOf(namesOf(POSITIONS), ({ world }, name) => {
    world.position = POSITIONS[name];
  }),
  notifications: setting("notifications", ["allow", "deny", "blocked", "inexact"]),
  sample: oneOf(namesOf(SAMPLES), loadSample),
  units: oneOf(["metric", "imperial"], ({ services }, units) =>
    runtimeFor(services).settings.profile.save({ units }),
  ),
  scenario: oneOf(namesOf(SCENARIOS), async (rig, name) => {
    await applyControls(rig, { sample: "empty", ...SCENARIOS[name].controls });
    await SCENARIOS[name].play?.(runtimeFor(rig.services), rig.world);
  }),
};

export async function applyControls(rig: Rig, values: Record<string, string>): Promise<void> {
  const app = runtimeFor(rig.services);
  await startUp(app);
  for (const [name, control] of Object.entries(CONTROLS)) {
    const value = values[name];
    if (value) await control.apply(rig, value);
  }
  // The cache would otherwise hide the change for 15 minutes.
  await refreshWeather(app, { force: true });
}

/** Takes "14:00", "2027-07-02T14:00", a jump, or "real". */
function setTime({ world, services }: Rig, value: string): void {
  const jump = JUMPS[value];
  const at = value.includes("T") ? Date.parse(value) : instantOf(dateKeyOf(services.now()), value);
  if (jump) world.clockShift += jump;
  else if (value === "real") world.clockShift = 0;
  else if (Number.isNaN(at)) console.warn(`"${value}" is not a time`);
  else world.clockShift = at - Date.now();
}
