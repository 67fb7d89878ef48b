import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";
import { createElement } from "react";
import { App } from "@/App";
import { registerBackgroundWork } from "@/lib/background-work";
import { deviceServices } from "@/lib/device/device-services";
import { reloadWhenTimeZoneChanges } from "@/lib/device/time-zone";

void preventAutoHideAsync();
reloadWhenTimeZoneChanges();
registerBackgroundWork(deviceServices);
registerRootComponent(() => createElement(App, { services: deviceServices }));
