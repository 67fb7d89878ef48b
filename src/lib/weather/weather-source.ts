import type { Place } from "../places/place";

export type Forecast = {
  current: {
    tempC: number;
    feelsLikeC: number | null;
    humidityPct: number;
    uvIndex: number | null;
  };
  /** At least today's 06:00–21:00 at the place, and up to 48 hours. */
  hourly: {
    /** ISO 8601 with the place's UTC offset, such as "2027-07-02T14:00-07:00". */
    time: string;
    tempC: number | null;
    humidityPct: number | null;
    uvIndex: number | null;
  }[];
};

/** A source only fetches. The cache, the timeout and the checking of replies sit outside it. */
export type WeatherSource = {
  getForecast: (lat: number, lon: number) => Promise<Forecast>;
  searchCity: (query: string) => Place[];
};
