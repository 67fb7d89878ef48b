import { registerRootComponent } from "expo";
import { createElement } from "react";
import { Platform } from "react-native";
import { registerBackgroundWork } from "@/lib/background-work";
import { DevApp } from "./DevApp";
import type { Rig } from "./rig";

function start(rig: Rig): void {
  registerBackgroundWork(rig.services);
  registerRootComponent(() => createElement(DevApp, { rig }));
}

// Required, not imported: each side has libraries that throw when loaded on the other.
if (Platform.OS === "web") void require("./browser-rig").browserRig().then(start);
else start(require("./phone-rig").phoneRig());
