import { deviceServices } from "@/lib/device/device-services";
import { reloadWhenTimeZoneChanges } from "@/lib/device/time-zone";
import type { NotificationService } from "@/lib/services";
import { fakeWeatherSource } from "./fakeWeatherSource";
import type { Rig } from "./rig";
import { newWorld } from "./world";

/** The real services, with the fake weather and a clock that can be set. */
export function phoneRig(): Rig {
  reloadWhenTimeZoneChanges();
  const world = newWorld();
  const now = (): number => Date.now() + world.clockShift;
  const planned: Rig["planned"] = new Map();

  const real = deviceServices.notifications;
  const notifications: NotificationService = {
    ...real,

    schedule: (notification) => {
      planned.set(notification.id, notification);
      return real.schedule({ ...notification, at: notification.at - world.clockShift });
    },
    cancel: (ids) => {
      ids.forEach((id) => planned.delete(id));
      return real.cancel(ids);
    },
  };

  return {
    services: { ...deviceServices, now, notifications, weather: fakeWeatherSource(world, now) },
    world,
    planned,
  };
}
