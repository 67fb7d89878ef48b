import { activePlace, recentFix, type LocationSetting } from "../places/location-setting";
import { countryName } from "../places/place";
import { DAY } from "../time/durations";
import { ambulanceNumber, hasAmbulanceNumber } from "./ambulance-number";

export type NumberToCall = { number: string; caption: string };

type NumbersToCall = {
  main: NumberToCall[];
  /** Local numbers that differ from the user's own. */
  beneath: NumberToCall[];
};

type Clues = { ownNumber: string | null; location: LocationSetting; region: string | null };

export function numbersToCall({ ownNumber, location, region }: Clues, now: number): NumbersToCall {
  const local = likelyCountries(location, region, now).map(localNumber);
  if (ownNumber === null) return { main: local, beneath: [] };
  return {
    main: [{ number: ownNumber, caption: "Set by you" }],
    beneath: local.filter(({ number }) => number !== ownNumber.replace(/ /g, "")),
  };
}

function likelyCountries(
  location: LocationSetting,
  region: string | null,
  now: number,
): (string | null)[] {
  const fix = recentFix(location, DAY, now);
  const likeliest = fix?.countryCode ?? region;

  // Without GPS, a place abroad may be where the phone is, or only somewhere that was looked at.
  const hasGps = fix?.countryCode && location.gps === "found";
  const byPlace = activePlace(location)?.countryCode;
  if (!hasGps && byPlace && byPlace !== likeliest) return [likeliest, byPlace];

  const neighbour = fix?.neighbourCode;
  const doesBorderMatter = neighbour && ambulanceNumber(neighbour) !== ambulanceNumber(likeliest);
  return doesBorderMatter ? [likeliest, neighbour] : [likeliest];
}

function localNumber(countryCode: string | null): NumberToCall {
  const country = hasAmbulanceNumber(countryCode) ? countryName(countryCode) : undefined;
  return { number: ambulanceNumber(countryCode), caption: country ?? "Works in many countries" };
}
