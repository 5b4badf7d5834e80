import type { Vocabulary } from './vocabulary';

export const weather: Vocabulary = {
  sections: `weather, severe weather, extreme weather, forecast, forecasts, hurricanes, storms, wetter, meteo, el tiempo`,

  sure: `weather, meteorologist, meteorological, thunderstorm, snowstorm, rainstorm, windstorm, hailstorm, sandstorm,
    dust storm, ice storm, winter storm, tropical storm, tropical depression, severe storm, storm surge, storm warning,
    blizzard, hurricane, typhoon, cyclone, tornado, waterspout, derecho, monsoon, landfall, heatwave, heat wave,
    heat dome, heat index, heat advisory, heat warning, extreme heat, record heat, cold snap, cold front, cold spell,
    warm front, polar vortex, arctic blast, wind chill, jet stream, atmospheric river, rainfall, snowfall, downpour,
    heavy rain, heavy snow, freezing rain, torrential, sleet, black ice, dense fog, high winds, strong winds, gale-force,
    wind advisory, wind warning, flood warning, flood watch, flood alert, frost advisory, freeze warning, amber warning,
    yellow warning, sunny spells, scattered showers, Met Office, Met Eireann, NWS, El Nino, La Nina`,

  likely: `storm, rain, rainy, snow, snowy, wintry, drizzle, hailstone, thunder, lightning, fog, foggy, frost, icy, gale,
    gust, squall, windy, blustery, flurries, temperature, humid, humidity, sub-zero, subzero, sweltering, drought,
    precipitation, twister, flooding, wettest, driest, coldest, warmest, hottest day, pollen count, NOAA`,

  doubleNames: ``,

  hints: `forecast, forecaster, flood, wind, heat, hot, cold, warm, mild, chilly, freeze, ice, hail, showers, sunny, sunshine,
    cloud, cloudy, wet, dry, thaw, degrees, winter, summer, warning, advisory, severe, batter, lash, brace, smog, mph`,
};
