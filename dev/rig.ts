import type { PlannedNotification } from "@/lib/reminders/notification";
import type { Services } from "@/lib/services";
import type { World } from "./world";

/** The services that the dev entry hands in, and what the dev control needs to steer them. */
export type Rig = {
  services: Services;
  world: World;
  /** The notifications scheduled in this run and still pending. */
  planned: Map<string, PlannedNotification>;
};
