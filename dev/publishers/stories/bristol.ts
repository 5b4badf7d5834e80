import { BRISTOL } from '@/dev/publishers/outlets';

import type { SampleStory } from './story';

/** The first is carried fast and widely enough to be breaking news. */
export const BRISTOL_STORIES: SampleStory[] = [
  {
    topic: 'emergencies',
    minutesAgo: 47,
    minutesApart: 7,
    point: BRISTOL,
    scene: 'harbour',
    summary:
      'Crews are pumping water from basements along the quay after the highest tide in forty years. Nobody is reported hurt.',
    headlines: {
      harbourtimes: 'Tidal surge floods Bristol harbourside as quayside homes are evacuated',
      severnwire: 'Bristol harbourside homes evacuated after record tidal surge',
      meridianpost: 'Hundreds evacuated as tidal surge floods central Bristol',
      northlightnews: 'Record tide tops Bristol harbour wall, flooding harbourside streets',
      dailylantern: 'Bristol flood: harbourside evacuated as surge overtops lock gates',
      eveningsignal: 'Rest centres open for Bristol residents evacuated in tidal flood',
    },
  },
  {
    topic: 'community',
    minutesAgo: 18,
    point: BRISTOL,
    scene: 'bridge',
    summary: 'Walkers and cyclists will have the deck to themselves on the first Sunday of each month from spring.',
    headlines: { harbourtimes: 'Clifton Suspension Bridge to go car-free one Sunday a month' },
  },
  {
    topic: 'politics',
    minutesAgo: 135,
    point: BRISTOL,
    scene: 'city',
    summary: 'The first line would link Temple Meads with the airport, with a public consultation opening next month.',
    headlines: {
      harbourtimes: 'Councillors back £1.4bn tram line from Temple Meads to the airport',
      severnwire: 'Airport tram line clears its first vote at City Hall',
      meridianpost: 'Bristol approves plan for airport tram line after decades of debate',
    },
  },
  {
    topic: 'entertainment',
    minutesAgo: 210,
    point: BRISTOL,
    scene: 'balloons',
    summary: 'Organisers promise 140 balloons and a second night glow for the festival’s anniversary year.',
    headlines: {
      harbourtimes: 'Balloon fiesta adds a dawn launch and a second night glow',
      eveningsignal: 'Second night glow announced for anniversary balloon fiesta',
    },
  },
  {
    topic: 'community',
    minutesAgo: 75,
    point: BRISTOL,
    summary: 'Volunteers mended 212 toasters, lamps and bikes in their first year at the old post office.',
    headlines: { harbourtimes: 'Bedminster repair café keeps two tonnes out of landfill' },
  },
  {
    topic: 'business',
    minutesAgo: 265,
    point: BRISTOL,
    scene: 'harbour',
    summary: 'The operator says the battery boats will halve running costs and cross every ten minutes.',
    headlines: {
      harbourtimes: 'Boatyard wins order for six electric ferries',
      severnwire: 'Six electric ferries to be built at Underfall boatyard',
    },
  },
  {
    topic: 'science',
    minutesAgo: 330,
    point: BRISTOL,
    scene: 'hills',
    summary: 'Camera traps recorded a mother and two cubs a mile from the city centre.',
    headlines: { harbourtimes: 'Otter cubs filmed on the River Frome for the first time in decades' },
  },
  {
    topic: 'sports',
    minutesAgo: 160,
    point: BRISTOL,
    scene: 'stadium',
    summary: 'A header in the 94th minute settled a bad-tempered match in front of a sell-out crowd.',
    headlines: {
      touchlinereport: 'Stoppage-time header settles Severnside derby at Ashton Gate',
      harbourtimes: 'Ashton Gate erupts as late header wins Severnside derby',
    },
  },
  {
    topic: 'community',
    minutesAgo: 410,
    point: BRISTOL,
    summary: 'More than 900 neighbours bought shares to keep the building from becoming flats.',
    headlines: { harbourtimes: 'Easton neighbours raise £380,000 to buy their last pub' },
  },
  {
    topic: 'technology',
    minutesAgo: 520,
    point: BRISTOL,
    scene: 'circuit',
    summary: 'The university spin-out will hire eighty engineers for a new lab in Temple Quarter.',
    headlines: {
      circuitjournal: 'Photonics start-up Lumenfold raises £42m for light-based chips',
      harbourtimes: 'Lumenfold to hire 80 engineers after £42m photonics deal',
    },
  },
  {
    topic: 'emergencies',
    minutesAgo: 95,
    point: BRISTOL,
    summary: 'Drivers are asked to avoid junction 2 until the evening. The driver was treated at the scene.',
    headlines: {
      harbourtimes: 'M32 shut inbound after lorry sheds its load of timber',
      severnwire: 'Timber lorry spill closes M32 and brings long queues',
    },
  },
  {
    topic: 'entertainment',
    minutesAgo: 640,
    point: BRISTOL,
    scene: 'stage',
    summary: 'The trio will play three nights in the warehouse where they recorded their first album.',
    headlines: { harbourtimes: 'Trip-hop veterans Low Orchard announce homecoming gigs' },
  },
  {
    topic: 'community',
    minutesAgo: 780,
    point: BRISTOL,
    summary: 'Six branches will stay open until nine on weekdays, with free hot drinks and desks to work at.',
    headlines: { harbourtimes: 'Libraries extend their evening hours as warm spaces' },
  },
  {
    topic: 'business',
    minutesAgo: 930,
    point: BRISTOL,
    summary: 'Traders say that a year of rent caps has filled the last empty units on the street.',
    headlines: { harbourtimes: 'Gloucester Road has no vacant shops for the first time since 2008' },
  },
  {
    topic: 'politics',
    minutesAgo: 1180,
    point: BRISTOL,
    summary: 'Owners of rented houses in four more wards would need a licence and a yearly inspection.',
    headlines: { harbourtimes: 'Landlord licensing scheme set to widen across the south of the city' },
  },
  {
    topic: 'community',
    minutesAgo: 1500,
    point: BRISTOL,
    scene: 'hills',
    summary: 'Schoolchildren planted the first rows of old Somerset apple varieties on a former car park.',
    headlines: { harbourtimes: 'Community orchard takes root in Lockleaze' },
  },
];
