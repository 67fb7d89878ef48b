import type { Coordinates } from "@/lib/places/place";
import type { WeatherMode } from "./fakeWeatherSource";

/** The outside world as the stand-ins report it. The dev control and the tests change it. */
export type World = {
  weather: WeatherMode;
  isOnline: boolean;
  /** The forecast's UTC offset. Null is the phone's own. */
  placeOffsetMin: number | null;
  clockShift: number;
  location: "allow" | "deny" | "hang";
  position: Coordinates;
  notifications: "allow" | "deny" | "blocked" | "inexact";
  /** Whether the app has shown each permission's prompt. */
  asked: { location: boolean; notifications: boolean };
};

export const POSITIONS = {
  phoenix: { lat: 33.44838, lon: -112.07404 },
  bangkok: { lat: 13.75631, lon: 100.50177 },
  desert: { lat: 33.05412, lon: -114.73301 },
};

export function newWorld(): World {
  return {
    weather: "hot",
    isOnline: true,
    placeOffsetMin: null,
    clockShift: 0,
    location: "allow",
    position: POSITIONS.phoenix,
    notifications: "allow",
    asked: { location: false, notifications: false },
  };
}
