import { parseISO } from "date-fns/parseISO";
import pTimeout from "p-timeout";
import { z } from "zod/v3";
import { heatIndexC } from "../heat/heat-index";
import type { ForecastHour } from "../heat/hours";
import type { Conditions } from "../heat/risk-score";
import type { Coordinates } from "../places/place";
import { MINUTE, SECOND } from "../time/durations";
import type { WeatherSource } from "./weather-source";

export type CheckedForecast = {
  current: Conditions & { feelsLikeC: number };
  hours: ForecastHour[];
};

const TIMEOUT = 10 * SECOND;
const UTC_OFFSET = /(Z|[+-]\d\d:?\d\d)$/;

// The limits are just outside any weather on record, so they catch °F, kelvins and "-999".
const conditionsSchema = z.object({
  tempC: z.number().min(-90).max(60),
  humidityPct: z.number().min(0).max(100),
  uvIndex: z.number().min(0).max(45).nullable().catch(null),
});

const timeSchema = z
  .string()
  .regex(UTC_OFFSET)
  .refine((time) => !Number.isNaN(instant(time)));

const replySchema = z.object({
  current: conditionsSchema.extend({
    feelsLikeC: z.number().min(-120).max(90).nullable().catch(null),
  }),
  hourly: z.array(z.object({ time: timeSchema }).passthrough()),
});

/** Asks the source, and rejects if it is slow or its reply is empty or malformed. */
export async function fetchForecast(
  source: WeatherSource,
  { lat, lon }: Coordinates,
): Promise<CheckedForecast> {
  const reply = await pTimeout(source.getForecast(lat, lon), { milliseconds: TIMEOUT });
  const { current, hourly } = replySchema.parse(reply);

  const hoursByInstant = new Map(hourly.flatMap(usableHour).map((hour) => [hour.at, hour]));
  if (hoursByInstant.size === 0) throw new Error("The forecast has no usable hours");

  const feelsLikeC = current.feelsLikeC ?? heatIndexC(current.tempC, current.humidityPct);
  return {
    current: { ...current, feelsLikeC },
    hours: [...hoursByInstant.values()].sort((a, b) => a.at - b.at),
  };
}

function usableHour(point: { time: string }): ForecastHour[] {
  const conditions = conditionsSchema.safeParse(point);
  if (!conditions.success) return [];
  const at = instant(point.time);
  const sameClockInUtc = instant(point.time.replace(UTC_OFFSET, "Z"));
  return [{ ...conditions.data, at, utcOffsetMin: (sameClockInUtc - at) / MINUTE }];
}

function instant(time: string): number {
  return parseISO(time).getTime();
}
