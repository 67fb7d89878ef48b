import { personalPoints, scoreWith, type Conditions } from "../heat/risk-score";
import { waterGoalMl } from "../hydration/water-goal";
import { maxBy } from "../numbers";
import type { Profile } from "../profile/profile";
import type { DateKey } from "../time/local-time";
import type { Origin } from "../weather/reading";

type Maxima = {
  maxTempC: number | null;
  maxTempOrigin: Origin | null;
  maxTempPlace: string | null;
  maxRisk: number | null;
  maxRiskOrigin: Origin | null;
};

export type Day = Maxima & {
  dateKey: DateKey;
  /** What the profile added to that day's scores, so that a later edit leaves them alone. */
  personalPoints: number;
  goalMl: number;
  limitMl: number | null;
  totalMl: number;
  checkInCount: number;
};

export type HeatFigure = Conditions & { origin: Origin; placeName: string | null };

export function dayMaxima(figures: HeatFigure[], personal: number): Maxima {
  const hottest = maxBy(figures, (figure) => figure.tempC);
  const riskiest = maxBy(figures, (figure) => scoreWith(figure, personal));
  return {
    maxTempC: hottest?.tempC ?? null,
    maxTempOrigin: hottest?.origin ?? null,
    maxTempPlace: hottest?.placeName ?? null,
    maxRisk: riskiest ? scoreWith(riskiest, personal) : null,
    maxRiskOrigin: riskiest?.origin ?? null,
  };
}

export function blankDay(dateKey: DateKey, profile: Profile): Day {
  return {
    ...dayMaxima([], 0),
    dateKey,
    personalPoints: personalPoints(profile),
    goalMl: waterGoalMl(profile, null),
    limitMl: profile.fluidLimitMl,
    totalMl: 0,
    checkInCount: 0,
  };
}

export function dayFrom(stored: Day[], dateKey: DateKey, profile: Profile): Day {
  return stored.find((day) => day.dateKey === dateKey) ?? blankDay(dateKey, profile);
}

export function hasData(day: Day): boolean {
  return day.maxRisk !== null || day.totalMl > 0 || day.checkInCount > 0;
}
