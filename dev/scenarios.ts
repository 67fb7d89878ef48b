import { saveCheckIn } from "@/lib/check-in/edit-check-ins";
import { saveProfile } from "@/lib/profile/save-profile";
import { saveReminders } from "@/lib/reminders/edit-reminders";
import type { Runtime } from "@/lib/runtime";
import { MINUTE } from "@/lib/time/durations";
import { addTypedReading } from "@/lib/weather/edit-readings";
import { chooseJob, startShift } from "@/lib/work/edit-shift";
import type { World } from "./world";

type Scenario = {
  controls: Record<string, string>;
  play?: (app: Runtime, world: World) => void | Promise<void>;
};

type Name = "tonight" | "warning" | "shift" | "recheck" | "hot-room" | "night-worker";

export const SCENARIOS: Record<Name, Scenario> = {
  tonight: { controls: { weather: "hot", time: "20:30" } },
  warning: { controls: { weather: "peak", time: "10:55" } },
  shift: {
    controls: { weather: "peak", time: "10:00" },
    play: async (app) => {
      // NIOSH's own example: 90 °F, cloudy, 50%, moderate work.
      const reading = { origin: "outdoor", tempC: 32.2, humidityPct: 50, uvIndex: null } as const;
      addTypedReading(app, reading);
      const job = { sun: "cloudy", workload: "moderate" } as const;
      await chooseJob(app, job);
      await startShift(app, { ...job, reading: { ...reading, at: app.now() } });
    },
  },
  recheck: {
    controls: { weather: "hot", time: "13:29" },
    play: (app, world) => {
      saveCheckIn(app, { symptoms: ["headache", "dizziness"], trend: null, riskScore: 84 });
      world.clockShift += 31 * MINUTE;
    },
  },
  "hot-room": {
    controls: { weather: "throw", time: "15:00" },
    play: (app) =>
      addTypedReading(app, { origin: "indoor", tempC: 36, humidityPct: 45, uvIndex: null }),
  },
  "night-worker": {
    controls: { weather: "humid", time: "01:30" },
    play: async (app) => {
      await saveReminders(app, { waking: { start: "18:00", end: "09:00" } });
      await saveProfile(app, { cupMl: 330 });
    },
  },
};
