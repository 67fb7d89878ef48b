import AsyncStorage from "@react-native-async-storage/async-storage";
import { feedback } from "@/lib/device/feedback";
import { phone } from "@/lib/device/phone";
import type { Services } from "@/lib/services";
import { applyControls } from "./controls";
import { fakeWeatherSource } from "./fakeWeatherSource";
import type { Rig } from "./rig";
import { browserDatabase } from "./stand-ins/browser-database";
import { locationStandIn } from "./stand-ins/location";
import { notificationStandIn } from "./stand-ins/notifications";
import { TypedTimePicker } from "./stand-ins/TypedTimePicker";
import { newWorld, type World } from "./world";

const WORLD_KEY = "dev.world";

// react-native-web ignores a switch's thumb colour while it is on. A phone doesn't.
const PHONE_LIKE_STYLES =
  "<style>div:has(+ [role=switch]) { background: white !important }</style>";

export async function browserRig(): Promise<Rig> {
  document.head.insertAdjacentHTML("beforeend", PHONE_LIKE_STYLES);
  const world: World = { ...newWorld(), ...JSON.parse(localStorage.getItem(WORLD_KEY) ?? "{}") };
  window.addEventListener("pagehide", () => localStorage.setItem(WORLD_KEY, JSON.stringify(world)));

  const now = (): number => Date.now() + world.clockShift;
  const notifications = notificationStandIn(world, now);
  const services: Services = {
    now,
    weather: fakeWeatherSource(world, now),
    databaseFile: await browserDatabase(),
    settingsStorage: AsyncStorage,
    location: locationStandIn(world, now),
    notifications: {
      ...notifications,
      // A native call never answers within the tap that made it.
      access: () => new Promise((resolve) => setTimeout(resolve)).then(notifications.access),
    },
    background: {
      define: () => undefined,
      start: async () => undefined,
      stop: async () => undefined,
    },
    reports: {
      print: async (html) => URL.createObjectURL(new Blob([html], { type: "text/html" })),
      share: async (uri) => void window.open(uri),
      removeAll: async () => undefined,
    },
    phone: {
      ...phone,
      region: () => navigator.language.match(/-([A-Z]{2})\b/)?.[1] ?? null,
      onOnlineChange: (listener) => {
        listener(world.isOnline);
        return () => undefined;
      },
      openUrl: async (url) => window.alert(`A phone would open ${decodeURIComponent(url)}`),
      openSettings: async () => window.alert("A phone would open its settings"),
    },
    feedback,
    TimePicker: TypedTimePicker,
  };

  const rig = { services, world, planned: notifications.planned };
  if (window.location.search) {
    await applyControls(rig, Object.fromEntries(new URLSearchParams(window.location.search)));
    // Or a reload would load the sample again, over what has been logged since.
    window.history.replaceState(null, "", window.location.pathname);
  }
  return rig;
}
