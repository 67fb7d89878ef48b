import { searchCities } from "../places/search-cities";
import type { WeatherSource } from "./weather-source";

/** The release's source until a provider is chosen. See docs/weather-provider.md. */
export const noProviderSource: WeatherSource = {
  getForecast: () => Promise.reject(new Error("No weather provider is bound")),
  searchCity: searchCities,
};
