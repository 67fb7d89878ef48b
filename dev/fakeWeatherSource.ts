import { heatIndexC } from "@/lib/heat/heat-index";
import { clamp } from "@/lib/numbers";
import { searchCities } from "@/lib/places/search-cities";
import { HOUR } from "@/lib/time/durations";
import { formatOffset, phoneOffsetMin, placeStamp } from "@/lib/time/place-clock";
import type { Forecast, WeatherSource } from "@/lib/weather/weather-source";
import { WEATHER_DAYS, type WeatherDays } from "./weather-days";
import type { World } from "./world";

export type WeatherMode = keyof typeof WEATHER_DAYS | "throw" | "hang" | "empty";

/** Plays fixed hours as today's, wherever it is asked about. */
export function fakeWeatherSource(world: World, now: () => number): WeatherSource {
  return {
    searchCity: searchCities,
    getForecast: async () => {
      const offsetMin = world.placeOffsetMin ?? phoneOffsetMin(now());
      if (!world.isOnline || world.weather === "throw")
        throw new Error("The weather is unreachable");
      if (world.weather === "hang") return new Promise(() => undefined);
      if (world.weather === "empty")
        return { ...forecastAt(WEATHER_DAYS.mild, now(), offsetMin), hourly: [] };
      return forecastAt(WEATHER_DAYS[world.weather], now(), offsetMin);
    },
  };
}

export function forecastAt(days: WeatherDays, now: number, offsetMin: number): Forecast {
  const { firstHour, humidityPct, uvIndex } = days;
  const offset = formatOffset(offsetMin);
  const midnight = Date.parse(`${placeStamp(now, offsetMin).dateKey}T00:00${offset}`);
  const hourly = days.tempC.map((tempC, index) => {
    const { dateKey, time } = placeStamp(midnight + (firstHour + index) * HOUR, offsetMin);
    return {
      time: `${dateKey}T${time}${offset}`,
      tempC,
      humidityPct: humidityPct[index]!,
      uvIndex: uvIndex[index]!,
    };
  });

  const index = Math.floor((now - midnight) / HOUR) - firstHour;
  const { time, ...current } = hourly[clamp(index, { min: 0, max: hourly.length - 1 })]!;
  return {
    current: { ...current, feelsLikeC: heatIndexC(current.tempC, current.humidityPct) },
    hourly,
  };
}
