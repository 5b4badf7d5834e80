import { nearestTown, townById } from '@/functions/src/places/gazetteer';
import { nameKey } from '@/functions/src/places/nameKey';
import { OTHER_TOWN_NAMES } from '@/functions/src/places/otherTownNames';
import { searchTowns } from '@/functions/src/places/searchTowns';
import { townsByName } from '@/functions/src/places/towns';

const inFull = (town) => town && `${town.city}, ${town.region}, ${town.country}`;

test('a town is found by its id, with its region and country', () => {
  expect(townById(2656173)).toEqual({
    townId: 2656173,
    city: 'Bath',
    region: 'England',
    country: 'United Kingdom',
    lat: expect.closeTo(51.38, 1),
    lng: expect.closeTo(-2.36, 1),
  });
  expect(townById(1)).toBeNull();
});

test('a town whose region code now means another region is shown without one', () => {
  expect(searchTowns('Saigon')[0]).toMatchObject({ city: 'Ho Chi Minh City', region: null, country: 'Vietnam' });
});

test.each([
  ['a city centre', 51.38, -2.36, 'Bath'],
  ['a suburb', 51.47, -2.61, 'Bristol'],
  ['a city beside a far bigger one', 40.73, -74.17, 'Newark'],
  ['the Arctic', 78.3, 16.5, 'Longyearbyen'],
  ['the open sea', 0, -30, undefined],
  ['the pole', 90, 0, undefined],
])('the nearest town to %s', (_, lat, lng, city) => {
  expect(nearestTown({ lat, lng })?.city).toBe(city);
});

describe('the type-ahead', () => {
  test.each([
    ['bris', 'Brisbane, Queensland, Australia'],
    ['bath', 'Bath, England, United Kingdom'],
    ['  BATH  uk ', 'Bath, England, United Kingdom'],
    ['Bath, Somerset', 'Bath, England, United Kingdom'],
    ['bath, maine, united st', 'Bath, Maine, United States'],
    ['Springfield, IL', 'Springfield, Illinois, United States'],
    ['Portland, Ore.', 'Portland, Oregon, United States'],
    ['london on', 'London, Ontario, Canada'],
    ['sao p', 'São Paulo, São Paulo, Brazil'],
    ['saint louis mo', 'St. Louis, Missouri, United States'],
    ['washington dc', 'Washington, D.C., District of Columbia, United States'],
    ['weston super mare', 'Weston-super-Mare, England, United Kingdom'],
    ['King’s Lynn', "King's Lynn, England, United Kingdom"],
    ['Cologne', 'Köln, North Rhine-Westphalia, Germany'],
  ])('%j leads with %s', (typed, town) => {
    expect(inFull(searchTowns(typed)[0])).toBe(town);
  });

  test.each([
    ['lodz', 'Łódź'],
    ['tromso', 'Tromsø'],
    ['İZMİR', 'İzmir'],
  ])('%j needs no accents to find %s', (typed, city) => {
    expect(searchTowns(typed)[0].city).toBe(city);
  });

  test.each(['', ' , ', '.*', 'constructor', 'bath zzz'])('%j finds nothing', (typed) => {
    expect(searchTowns(typed)).toEqual([]);
  });

  test('every other name belongs to a town of the gazetteer', () => {
    const unknown = Object.entries(OTHER_TOWN_NAMES).flatMap(([country, towns]) =>
      Object.keys(towns).filter(
        (name) =>
          !townsByName()
            .get(nameKey(name))
            ?.some((town) => town.name === name && town.countryCode === country),
      ),
    );
    expect(unknown).toEqual([]);
  });
});
