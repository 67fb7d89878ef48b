import NetInfo from "@react-native-community/netinfo";
import Constants from "expo-constants";
import { getLocales } from "expo-localization";
import * as SplashScreen from "expo-splash-screen";
import { AppState, Linking } from "react-native";
import type { PhoneService } from "../services";

// By default NetInfo tests the connection by calling a Google server.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const phone: PhoneService = {
  appVersion: Constants.expoConfig?.version ?? "",
  region: () => getLocales()[0].regionCode,
  // canOpenURL is not asked first: it can say no to tel: on a working Android phone.
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  hideSplash: SplashScreen.hide,
  onActiveChange: (listener) => {
    const subscription = AppState.addEventListener("change", (state) =>
      listener(state === "active"),
    );
    return () => subscription.remove();
  },
  onOnlineChange: (listener) =>
    NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
};
