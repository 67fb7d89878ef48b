import type { ComponentType } from "react";
import type { Coordinates } from "./places/place";
import type { NotificationKind, PlannedNotification } from "./reminders/notification";
import type { Paper } from "./report/paper";
import type { ClockTime } from "./time/local-time";
import type { WeatherSource } from "./weather/weather-source";

/** All that the app needs from outside. An entry hands in the real ones, or stand-ins. */
export type Services = {
  now: () => number;
  weather: WeatherSource;
  databaseFile: DatabaseFile;
  settingsStorage: SettingsStorage;
  location: LocationService;
  notifications: NotificationService;
  background: BackgroundService;
  reports: ReportService;
  phone: PhoneService;
  feedback: FeedbackService;
  TimePicker: ComponentType<TimePickerProps>;
};

export type SqlValue = string | number | null;

/** The part of expo-sqlite's database that the app uses. */
export type SqlConnection = {
  execSync: (sql: string) => void;
  runSync: (sql: string, params: SqlValue[]) => { lastInsertRowId: number };
  getAllSync: <Row>(sql: string, params: SqlValue[]) => Row[];
  withTransactionSync: (work: () => void) => void;
  closeSync: () => void;
};

export type DatabaseFile = { open: () => SqlConnection; remove: () => void };

export type SettingsStorage = {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
};

/** Rough is enough for weather. Exact is for reading out to an ambulance. */
export type Precision = "rough" | "exact";
export type Position = Coordinates & { at: number; accuracyM: number | null };

export type LocationService = {
  requestPermission: () => Promise<unknown>;
  /** "off" without permission or with location switched off. It may reject, or never answer. */
  position: (precision: Precision) => Promise<Position | "off">;
};

export type NotificationAccess = {
  allowed: boolean;
  /** Android lets people block each channel on its own. */
  blockedKinds: NotificationKind[];
  exactAlarms: boolean;
};

export type NotificationResponse = { id: string; kind: NotificationKind; action: "open" | "drink" };

export type NotificationService = {
  access: () => Promise<NotificationAccess>;
  requestPermission: () => Promise<unknown>;
  openExactAlarmSettings: () => Promise<void>;
  pending: () => Promise<{ id: string; signature: string }[]>;
  schedule: (notification: PlannedNotification) => Promise<unknown>;
  cancel: (ids: string[]) => Promise<void>;
  show: (notification: PlannedNotification) => Promise<unknown>;
  /** Clears those of this kind that are showing. */
  dismiss: (kind: NotificationKind) => Promise<void>;
  /** Cancels those pending and clears those showing. */
  clearAll: () => Promise<void>;
  onResponse: (handle: (response: NotificationResponse) => Promise<void>) => void;
  launchResponse: () => Promise<NotificationResponse | null>;
};

export type BackgroundService = {
  define: (task: () => Promise<void>) => void;
  start: () => Promise<void>;
  stop: () => Promise<void>;
};

export type ReportService = {
  /** Resolves with the PDF's address. It may never answer. */
  print: (html: string, paper: Paper, fileName: string) => Promise<string>;
  share: (uri: string) => Promise<void>;
  removeAll: () => Promise<void>;
};

type Unsubscribe = () => void;

export type PhoneService = {
  appVersion: string;
  region: () => string | null;
  openUrl: (url: string) => Promise<unknown>;
  openSettings: () => Promise<void>;
  hideSplash: () => void;
  onActiveChange: (listener: (isActive: boolean) => void) => Unsubscribe;
  /** Calls the listener with the present state, then with each change. */
  onOnlineChange: (listener: (isOnline: boolean) => void) => Unsubscribe;
};

export type FeedbackService = {
  errorToast: (title: string) => void;
  haptic: () => void;
};

export type TimePickerProps = {
  label: string;
  value: ClockTime;
  onChange: (value: ClockTime) => void;
  onClose: () => void;
};
