import { BATH } from '@/dev/publishers/outlets';

import type { SampleStory } from './story';

export const WEST_COUNTRY_STORIES: SampleStory[] = [
  {
    topic: 'science',
    minutesAgo: 120,
    point: BATH,
    scene: 'crescent',
    summary: 'The floor, with dolphins and a sea horse, was found by workers replacing a water main.',
    headlines: {
      crescentherald: 'Roman mosaic uncovered beneath a Bath side street',
      northlightnews: 'Workers digging in Bath uncover intact Roman mosaic',
      atlasdispatch: 'Archaeologists hail dolphin mosaic as Bath’s best Roman find in years',
    },
  },
  {
    topic: 'community',
    minutesAgo: 55,
    point: BATH,
    summary: 'A heat pump that draws on the river will keep the Georgian pools at 26 degrees all year.',
    headlines: { crescentherald: 'Cleveland Pools to open for winter swimming' },
  },
  {
    topic: 'sports',
    minutesAgo: 290,
    point: BATH,
    scene: 'stadium',
    summary: 'The fly-half, who is 19, scored all of her side’s points in the second half.',
    headlines: {
      touchlinereport: 'Teenage fly-half kicks Bath into the cup semi-final',
      crescentherald: 'Semi-final beckons after fly-half, 19, lands five penalties',
    },
  },
  {
    topic: 'politics',
    minutesAgo: 450,
    point: BATH,
    scene: 'crescent',
    summary: 'The £2 nightly charge would pay for street cleaning and the upkeep of listed buildings.',
    headlines: {
      crescentherald: 'Visitor levy on hotel stays goes out to consultation',
      severnwire: 'Hoteliers split over £2 visitor levy',
    },
  },
  {
    topic: 'entertainment',
    minutesAgo: 600,
    point: BATH,
    summary: 'Residents are offered free parking elsewhere while carriages take over for nine days.',
    headlines: { crescentherald: 'Period drama crew returns to the Royal Crescent and seeks 300 extras' },
  },
  {
    topic: 'weather',
    minutesAgo: 85,
    point: BATH,
    scene: 'storm',
    summary: 'The towpath is closed between Pulteney Weir and Twerton until levels fall.',
    headlines: { crescentherald: 'River Avon expected to peak overnight after a week of rain' },
  },
  {
    topic: 'business',
    minutesAgo: 860,
    point: BATH,
    summary: 'The family firm will open a second oven in Larkhall and take on six apprentices.',
    headlines: { crescentherald: 'Walcot Street bakery named best in Britain' },
  },
  {
    topic: 'community',
    minutesAgo: 1320,
    point: BATH,
    summary: 'The hourly service will run until three on Friday and Saturday nights.',
    headlines: { crescentherald: 'Night bus to Keynsham and Saltford saved by petition' },
  },
  {
    topic: 'community',
    minutesAgo: 350,
    point: { lat: 51.34603, lng: -2.97665 },
    scene: 'coast',
    summary: 'The first section of the restored walkway opens at Easter, thirty years after it closed.',
    headlines: { severnwire: 'Restored Victorian pier sets reopening date in Weston-super-Mare' },
  },
  {
    topic: 'emergencies',
    minutesAgo: 500,
    point: { lat: 51.44227, lng: -2.85786 },
    summary: 'The pair and their spaniel were cut off below the cliffs. All three were unhurt.',
    headlines: { severnwire: 'Lifeboat crew rescues two walkers stuck in mud near Clevedon' },
  },
  {
    topic: 'business',
    minutesAgo: 700,
    point: { lat: 51.48199, lng: -2.76973 },
    scene: 'hills',
    summary: 'Test trains will run this autumn, with a half-hourly service to follow.',
    headlines: { severnwire: 'Track laying finishes on the Portishead railway' },
  },
  {
    topic: 'science',
    minutesAgo: 1050,
    point: { lat: 51.20794, lng: -2.64896 },
    scene: 'hills',
    summary: 'Peak flows below the dams were a third lower than before the animals arrived.',
    headlines: {
      severnwire: 'Beaver dams slow Mendip streams, three-year study finds',
      northlightnews: 'Study credits beaver dams with calming Mendip streams',
    },
  },
  {
    topic: 'sports',
    minutesAgo: 1240,
    point: { lat: 51.22834, lng: -2.32211 },
    summary: 'She has finished 600 of the Saturday runs, and says that the cake afterwards is the point.',
    headlines: { severnwire: 'Frome great-grandmother, 88, sets an age-group parkrun best' },
  },
  {
    topic: 'weather',
    minutesAgo: 190,
    point: { lat: 51.48, lng: -3.18 },
    scene: 'coast',
    summary: 'High-sided vehicles are being diverted, and gusts may reach 70 mph along the estuary.',
    headlines: {
      severnwire: 'Amber wind warning issued for the Severn estuary',
      dailylantern: 'Gusts of 70 mph forecast as amber wind warning covers Severn coast',
    },
  },
];
