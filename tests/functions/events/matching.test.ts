import { FLOOD } from '@/dev/harness/events';
import { HOUR_MS } from '@/domain/time';
import { type ReportFacts, reportMatches, type StoryFacts } from '@/functions/src/events/matching';

const BRISTOL = { townId: 2654675, city: 'Bristol', lat: 51.455, lng: -2.597 };
const BATH = { townId: 2656173, city: 'Bath', lat: 51.375, lng: -2.362 };
const CARDIFF = { townId: 2653822, city: 'Cardiff', lat: 51.48, lng: -3.18 };
const NOON = Date.UTC(2027, 0, 7, 12);

const FIRE = { title: 'Warehouse fire sends smoke over Avonmouth', summary: '' };
const CRASH = { title: 'Cyclist hurt in crash on Gloucester Road near Horfield Common', summary: '' };
const AIRSHIP = { title: 'Runaway airship snags on castle turret', summary: '' };
const HAZARD: Partial<ReportFacts> = { topics: ['emergencies'] };

type Case = [text: string, report: Partial<ReportFacts>, story: Partial<StoryFacts>];

const matches = (...[text, report, story]: Case) =>
  reportMatches(
    { text, topics: [], place: BRISTOL, writtenAt: NOON, ...report },
    { ...FLOOD, firstAt: NOON, latestAt: NOON + HOUR_MS, ...story },
  );

test.each<Case>([
  ['The harbourside is flooded', {}, {}],
  ['Flooding on our street, water up to the doors', {}, {}],
  ['Mill Lane is flooded', HAZARD, {}],
  ['Rest centre is open at the sports hall #BristolFlood', {}, {}],
  ['stay away from the docks #bristolflood', {}, {}],
  ['The tide is over the quay and in our basement', {}, {}],
  ['The harbourside is flooded', { writtenAt: NOON - 5 * HOUR_MS }, {}],
  ['The tidal flood has reached the quay here too', { place: BATH }, {}],
  ['Huge FIRE at the warehouse by the docks', {}, FIRE],
  ['Bad crash on Gloucester Road', {}, CRASH],
  ['There is an airship stuck on the castle turret', {}, AIRSHIP],
  ['Inundación en el puerto: evacuan las viviendas', {}, { title: 'Evacuan viviendas del puerto por la inundación' }],
])('matches %s', (...given) => expect(matches(...given)).toBe(true));

test.each<Case>([
  ['The harbourside is flooded', { place: CARDIFF }, {}],
  ['The harbourside is flooded', { writtenAt: NOON - 7 * HOUR_MS }, {}],
  ['The harbourside is flooded', { writtenAt: NOON + 8 * HOUR_MS }, {}],
  ['The harbourside is flooded', {}, { place: null }],
  ['Flood water on the towpath', { ...HAZARD, place: BATH }, {}],
  ['Lost cat near the harbourside homes in Bristol', {}, {}],
  ['Kitchen fire in Bristol, street evacuated', HAZARD, {}],
  ['Crash on the M32 in Bristol', HAZARD, {}],
  ['Our harbourside stall is flooded with orders', {}, {}],
  ['Burst pipe has flooded the library', {}, {}],
  ['Jumble sale today https://example.org/harbourside-flood @flood_quay', {}, {}],
  ['Fire and smoke at the chip shop in Fishponds', HAZARD, FIRE],
  ['Shop fire on Gloucester Road by Horfield Common', HAZARD, CRASH],
  ['Police at a crash on Bath Road', HAZARD, CRASH],
])('leaves out %s (%j, %j)', (...given) => expect(matches(...given)).toBe(false));
