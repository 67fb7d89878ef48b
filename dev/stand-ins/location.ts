import type { LocationService } from "@/lib/services";
import type { World } from "../world";

export function locationStandIn(world: World, now: () => number): LocationService {
  return {
    requestPermission: async () => {
      world.asked.location = true;
    },
    position: async () => {
      if (!world.asked.location || world.location === "deny") return "off";
      if (world.location === "hang") return new Promise(() => undefined);
      return { ...world.position, accuracyM: 12, at: now() };
    },
  };
}
