import * as Location from "expo-location";
import type { LocationService } from "../services";
import { MINUTE } from "../time/durations";

const OPTIONS = {
  rough: { accuracy: Location.Accuracy.Low, lastKnown: { maxAge: 10 * MINUTE } },
  exact: { accuracy: Location.Accuracy.High, lastKnown: { maxAge: MINUTE, requiredAccuracy: 50 } },
};

export const location: LocationService = {
  requestPermission: Location.requestForegroundPermissionsAsync,
  position: async (precision) => {
    const { granted } = await Location.getForegroundPermissionsAsync();
    if (!granted || !(await Location.hasServicesEnabledAsync())) return "off";

    const { accuracy, lastKnown } = OPTIONS[precision];
    const { coords, timestamp } =
      (await Location.getLastKnownPositionAsync(lastKnown)) ??
      (await Location.getCurrentPositionAsync({ accuracy, mayShowUserSettingsDialog: false }));
    return {
      lat: coords.latitude,
      lon: coords.longitude,
      accuracyM: coords.accuracy,
      at: timestamp,
    };
  },
};
