import type { CheckIn } from "../check-in/check-in";
import type { Day } from "../diary/day";
import type { Profile } from "../profile/profile";
import type { Stamp } from "../time/local-time";
import type { Units } from "../units";
import type { Paper } from "./paper";

export type Report = {
  /** Whose report it is, as typed. May be empty. */
  name: string;
  made: Stamp;
  /** The chosen days, oldest first. */
  days: Day[];
  checkIns: CheckIn[];
  /** Null when the user left it out. */
  profile: Profile | null;
  units: Units;
  paper: Paper;
};
