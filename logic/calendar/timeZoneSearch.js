import {normalizeSearchText} from '@streamside/functions/domain/searchText';
import {rawTimeZones} from '@vvo/tzdb';

import {formatUtcOffset} from './timeZones';

const UTC_ZONE = {
  name: 'UTC',
  alternativeName: 'Coordinated Universal Time',
  abbreviation: 'GMT',
  group: ['UTC', 'Etc/UTC'],
  mainCities: [],
};

// Common names that the time zone database lacks.
const COUNTRY_ALIASES = {
  AE: 'UAE',
  GB: 'UK Great Britain England Scotland Wales',
  US: 'USA America',
};

function getCityName(timeZone) {
  return timeZone.split('/').pop().replaceAll('_', ' ');
}

/** Returns the city in the zone's name, with its diacritics where they are known. */
function getPrimaryCity({name, mainCities}) {
  const cityName = getCityName(name);
  return (
    mainCities.find(
      (city) => normalizeSearchText(city) === normalizeSearchText(cityName),
    ) ?? cityName
  );
}

function createIndexEntry(zone) {
  const searchText = [
    ...zone.group,
    ...zone.mainCities,
    zone.countryName,
    COUNTRY_ALIASES[zone.countryCode],
    zone.alternativeName,
    zone.abbreviation,
    zone.dstAbbreviation,
  ].join(' ');
  return {
    zone,
    cities: [getPrimaryCity(zone), ...zone.mainCities],
    words: normalizeSearchText(searchText).split(' '),
  };
}

const ZONES = [...rawTimeZones, UTC_ZONE];

/** Returns the `index` argument of `searchTimeZones`, sorted by city. */
export function createTimeZoneIndex() {
  return ZONES.map(createIndexEntry).sort((first, second) =>
    getCityName(first.zone.name) < getCityName(second.zone.name) ? -1 : 1,
  );
}

/** `score` counts the ways in which an entry matches more closely than by prefix. */
function createResult({zone, cities, words}, normalizedQuery) {
  const matchingCity = cities.find((city) =>
    normalizeSearchText(city).startsWith(normalizedQuery),
  );
  const criteria = [
    normalizedQuery.split(' ').every((word) => words.includes(word)),
    zone.countryName &&
      normalizeSearchText(zone.countryName) === normalizedQuery,
    matchingCity,
    matchingCity === cities[0],
  ];
  return {
    timeZone: zone.name,
    city: matchingCity ?? cities[0],
    country: zone.countryName,
    genericName: zone.alternativeName,
    score: criteria.filter(Boolean).length,
  };
}

/**
 * Returns `{timeZone, city, country, genericName}` for each zone in which every
 * word of `query` starts a word, best match first.
 */
export function searchTimeZones(index, query) {
  const normalizedQuery = normalizeSearchText(query);
  const prefixes = normalizedQuery.split(' ');
  return index
    .filter(({words}) =>
      prefixes.every((prefix) => words.some((word) => word.startsWith(prefix))),
    )
    .map((entry) => createResult(entry, normalizedQuery))
    .sort((first, second) => second.score - first.score);
}

/** Returns a label such as "Chicago · Central Time", or the offset at `instant` of a zone without a city. */
export function getTimeZoneLabel(timeZone, instant) {
  const zone =
    ZONES.find(({name}) => name === timeZone) ??
    ZONES.find(({group}) => group.includes(timeZone));
  return zone
    ? `${getPrimaryCity(zone)} · ${zone.alternativeName}`
    : formatUtcOffset(instant, timeZone);
}
