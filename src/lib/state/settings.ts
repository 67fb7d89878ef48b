import { emergencySchema, type EmergencySetting } from "../emergency/emergency-setting";
import { locationSchema, type LocationSetting } from "../places/location-setting";
import { profileSchema, type Profile } from "../profile/profile";
import { planLogSchema, type PlanLog } from "../reminders/plan-log";
import { reminderSchema, type ReminderSetting } from "../reminders/reminder-setting";
import type { SettingsStorage } from "../services";
import { unitsForRegion } from "../units";
import { workSchema, type WorkSetting } from "../work/shift";
import { createSavedStore, type SavedStore } from "./saved-store";

export type SettingsState = {
  profile: Profile;
  location: LocationSetting;
  reminders: ReminderSetting;
  planLog: PlanLog;
  emergency: EmergencySetting;
  work: WorkSetting;
};

export type Settings = { [Name in keyof SettingsState]: SavedStore<SettingsState[Name]> };

export function createSettings(storage: SettingsStorage, region: string | null): Settings {
  const planLog = createSavedStore(storage, "planLog", planLogSchema, { entries: [] });
  return {
    profile: createSavedStore(storage, "profile", profileSchema, {
      id: null,
      createdAt: null,
      weightKg: null,
      ageBand: "18-64",
      activity: "moderate",
      heatSensitive: false,
      fluidLimitMl: null,
      units: unitsForRegion(region),
      cupMl: null,
    }),
    location: createSavedStore(storage, "location", locationSchema, {
      mode: "manual",
      city: null,
      fix: null,
      fixedAt: 0,
      area: null,
      gps: "off",
    }),
    reminders: createSavedStore(storage, "reminders", reminderSchema, {
      enabled: true,
      intervalHours: 2,
      waking: { start: "07:00", end: "22:00" },
      quiet: null,
      heatWarnings: true,
      permissionAsked: false,
    }),
    planLog: {
      ...planLog,
      // It is only bookkeeping, so an unreadable one is started again and keeps nobody out.
      load: () => planLog.load().catch(() => planLog.clear().then(planLog.load)),
    },
    emergency: createSavedStore(storage, "emergency", emergencySchema, {
      ownNumber: null,
      contacts: [],
    }),
    work: createSavedStore(storage, "work", workSchema, {
      workload: "moderate",
      sun: "full",
      shift: null,
      stoppedAt: null,
    }),
  };
}
