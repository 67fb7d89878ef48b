import AsyncStorage from "@react-native-async-storage/async-storage";
import type { Services } from "../services";
import { noProviderSource } from "../weather/no-provider-source";
import { background } from "./background";
import { databaseFile } from "./database-file";
import { feedback } from "./feedback";
import { location } from "./location";
import { notifications } from "./notifications";
import { phone } from "./phone";
import { reports } from "./reports";
import { TimePicker } from "./TimePicker";

export const deviceServices: Services = {
  now: Date.now,
  weather: noProviderSource,
  databaseFile,
  settingsStorage: AsyncStorage,
  location,
  notifications,
  background,
  reports,
  phone,
  feedback,
  TimePicker,
};
