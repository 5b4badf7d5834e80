import { listOf } from '@/functions/src/places/listOf';

const setOf = (list: string): Set<string> => new Set(listOf(list));

export const ANGLOPHONE_COUNTRIES = setOf('US, GB, CA, AU, NZ, IE');

export const DETERMINERS = setOf('a, an, the, this, one, two, three, four, five, some, many, several, former, ex');

/** Before a name, these all but say that it is a place. */
export const PLACE_PREPOSITIONS = setOf('in, near, outside, across, around, throughout, downtown, suburban');

/** Before a name, these fit people and firms too. */
export const LOOSE_PREPOSITIONS = setOf(
  'at, from, to, of, into, off, towards, toward, between, through, hit, hits, strikes, visit, visits, reach, reaches',
);

/** These narrow a place down and leave it the same place: "in north Bristol". */
export const PLACE_MODIFIERS = setOf(`north, south, east, west, northern, southern, eastern, western, northeast,
  northwest, southeast, southwest, central, greater, metro, inner, outer, rural, nearby, historic`);

/** "The town of Frome", "the capital, Nairobi". */
export const SETTLEMENT_NOUNS = setOf('city, town, village, borough, suburb, capital, port, resort, outskirts');

/** After a name, these show that it is the town that is meant: "Leeds man", "Tulsa Police". */
export const CIVIC_NOUNS = setOf(`man, men, woman, women, teen, teens, teenager, boy, girl, couple, family, families,
  mother, father, mum, mom, dad, pensioner, resident, residents, native, police, cop, cops, officer, officers,
  firefighter, firefighters, fire, mayor, council, councillor, councillors, councilman, councilwoman, aldermen, officials,
  voters, city, town, village, municipal, area, suburb, suburbs, neighborhood, neighbourhood, streets, school, schools,
  high, elementary, middle, primary, public, students, teacher, hospital, airport, international, station, harbor,
  harbour, zoo, library, museum, cathedral, church, mosque, crown, magistrates, court, jail, prison, restaurant, pub,
  hotel, apartment, marathon, based`);

/** After a name, these make it a road, a county, a paper or a pact, which may be far from the town. */
export const NAMESAKE_NOUNS =
  setOf(`street, st, road, rd, avenue, ave, boulevard, blvd, drive, lane, way, highway, pike,
  square, county, parish, township, province, state, river, creek, lake, sea, ocean, valley, island, islands, times, post,
  journal, tribune, herald, agreement, accord, accords, convention, protocol, treaty, syndrome, united`);

export const SPEECH_VERBS = setOf('said, says, told, tells, added, wrote, denies, admits');

/** Before a name, these make it a person or a landmark. */
export const NAME_PREFIXES = setOf(`mr, mrs, ms, miss, dr, prof, sir, dame, lord, lady, king, queen, prince, princess,
  president, judge, sen, senator, rep, gov, governor, mayor, sgt, lt, capt, col, gen, rev, coach, hurricane, storm, lake,
  mount, river, uss, hms`);

/** Some town bears each of these names, and is hardly ever what a writer means by it. */
export const NOT_TOWNS = setOf(`january, february, march, april, may, june, july, august, september, october, november,
  december, monday, tuesday, wednesday, thursday, friday, saturday, sunday, christmas, easter, ramadan, africa, asia,
  europe, pacific, atlantic, arctic, caribbean, sahara, north, south, east, west, central, midwest, congress, parliament,
  police, university, college, city, downtown, union, god, english, man, of, the, a, as, is, it, he, she, we, no, on, to,
  by, i, un, eu, ap, video, photo, photos, update, live, watch, opinion, letter, editorial, review, breaking`);

/** Towns whose names are more often everyday words, brands or people. */
export const DOUBTFUL_NAMES =
  setOf(`airport, alliance, bar, battle, bay, bear, bell, bend, best, boom, brick, buy, bury,
  center, centre, clay, come, commerce, concord, cork, crystal, date, deal, defiance, delta, eagle, enterprise, eureka,
  federal, forest, freedom, golden, grand, green, harmony, highland, hit, holiday, home, hope, hurricane, imperial,
  independence, industry, justice, liberal, liberty, manage, marathon, marina, mission, mobile, most, much, nice, normal,
  opportunity, oral, orange, paradise, pace, pearl, plantation, pride, progress, prospect, reading, republic, rich,
  riverside, rugby, sale, salt, same, sandwich, save, settle, shelter, spa, split, spring, springs, sparks, standard, star,
  sterling, stone, street, summit, sunrise, sunset, superior, surprise, swords, tank, temple, time, tours, union, unity,
  vista, wells, male, model, metro, mercedes, toyota, nokia, honda, tesla, oracle, apple, hollywood, wimbledon, chelsea,
  westminster, columbia, jupiter, mars, venus, aurora, apollo, batman, isis, delphi, corona, panama, quebec,
  adam, adams, alexander, alice, allen, alton, anderson, andrews, anna, anthony, arnold, ashley, bailey, baker, baldwin,
  barry, bennett, beverly, blair, bowie, bradley, brady, brandon, brent, brooks, brown, bruce, bryan, bryant, burke,
  burton, butler, cameron, campbell, carlos, carolina, carroll, carson, carter, cary, chandler, charles, clark, clayton,
  clinton, cole, collins, cooper, crawford, cruz, dale, daniel, david, davis, dean, dennis, dixon, douglas, duncan,
  edison, edwards, elizabeth, ellis, eugene, evans, ferguson, fletcher, ford, foster, francis, frank, franklin, frederick,
  garcia, garland, gary, george, gibson, gilbert, gordon, graham, grant, gray, hall, hamilton, harper, harris, harrison,
  harvey, hayes, helena, henderson, henry, hill, holmes, hoover, howard, hudson, hughes, hunter, irving, jackson, james,
  jefferson, johnson, jones, kelly, kennedy, kerry, kim, king, kyle, laura, lawrence, lee, leon, lewis, lincoln, logan,
  lopez, lucas, madison, maria, marion, marshall, martin, martinez, mary, mason, maxwell, miller, milton, mitchell,
  monroe, montgomery, moore, morgan, morris, morrison, murphy, murray, nancy, nelson, newton, norman, obama, oliver, owen,
  palmer, parker, patterson, paul, perry, phillips, pierre, porter, powell, ramsey, raymond, reed, reynolds, richardson,
  roberts, robinson, rodriguez, rogers, rose, ross, roy, russell, ryan, sanders, sandy, santos, scott, sharon, shaw,
  sherman, simpson, smith, spencer, stanley, stevens, stewart, stuart, sullivan, taylor, thomas, thompson, tracy, troy,
  tucker, turner, tyler, vance, vernon, victor, victoria, vincent, vladimir, walker, wallace, ward, warren, washington,
  watson, wayne, webster, white, williams, wilson, wright, young`);
