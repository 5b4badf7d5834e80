import { storedChirp } from '@/dev/harness/chirps';
import type { Random } from '@/dev/harness/random';
import { MINUTE_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';

const NEIGHBOURHOODS = (
  'Bedminster,Southville,Totterdown,Easton,Montpelier,Redland,Clifton,Hotwells,Fishponds,Brislington,' +
  'Knowle,Horfield,Bishopston,St Werburghs,Lockleaze,Henleaze,Larkhall,Widcombe,Twerton,Oldfield Park'
).split(',');

/** Each is said once of every neighbourhood, which takes the place of the asterisk. */
const REMARKS: [authorId: string, topic: Topic, text: string][] = [
  [
    'maya',
    'emergencies',
    'There’s a new defibrillator outside the library in *. Walk past it once, so that your feet know the way.',
  ],
  ['maya', 'science', 'Counted eleven kinds of bird on a ten-minute walk through *. One of them was a wren, shouting.'],
  [
    'tom',
    'politics',
    'Planning committee has put off the * flats again. Two hours on the bin store, four minutes on the rents.',
  ],
  [
    'tom',
    'politics',
    'Live in *? The parking survey closes on Friday, and so far it has been answered by nine people.',
  ],
  ['priya', 'technology', 'Our air sensor in * is back online. The fault was a spider.'],
  [
    'priya',
    'technology',
    'Code club in * has room for four more children, and badly needs one more adult who isn’t afraid of them.',
  ],
  [
    'riverwatch',
    'weather',
    'Drains in * are full of leaves. Five minutes with a rake now saves someone’s hallway later.',
  ],
  ['jonas', 'sports', 'Away to * on Sunday. Their pitch slopes so much that the toss is worth two goals.'],
  [
    'jonas',
    'entertainment',
    'Came last in the pub quiz in *. There was a whole round on goalkeepers. I don’t want to discuss it.',
  ],
  [
    'lena',
    'weather',
    'Shower heading for * in about twenty minutes. Short, sharp, and followed by a rainbow if you look east.',
  ],
  ['lena', 'science', 'Lovely wave clouds over * just now: air bouncing off the hills, like water behind a stone.'],
  ['samir', 'entertainment', 'Language swap in * tonight. Six languages so far, and one shared packet of biscuits.'],
  [
    'samir',
    'politics',
    'The advice centre in * now has its forms in five languages. It only took three years of asking.',
  ],
  ['crumb', 'business', 'The bread bike is doing * tomorrow morning. Order by eight tonight, and listen for the bell.'],
  ['yuki', 'entertainment', 'Found the perfect tiny doorknob in a junk shop in *. Now I have to build it a house.'],
  [
    'westtravel',
    'emergencies',
    'Temporary lights in * while a gas main is repaired. Buses are running about ten minutes late.',
  ],
  ['grace', 'sports', 'The under-12s in * have won six in a row, and their coach puts it down to oranges.'],
  [
    'grace',
    'sports',
    'Today’s long run went through *. Whoever leaves a jug of water on their wall: I owe you my life.',
  ],
  ['owen', 'business', 'My private inflation index, a pot of tea in *, has held steady for a third month.'],
  ['owen', 'science', 'Jupiter was splendid from * last night. Four moons, in ordinary binoculars.'],
];

/** Hundreds of distinct Chirps for a long feed, as documents by path. They are older than the day's main stories. */
export function smallTalk(now: number, random: Random): [path: string, fields: object][] {
  return REMARKS.flatMap(([authorId, topic, remark], row) =>
    NEIGHBOURHOODS.map((neighbourhood, column): [string, object] => [
      `chirps/smallTalk${row}x${column}`,
      storedChirp({
        authorId,
        text: remark.replace('*', neighbourhood),
        topics: ['community', topic],
        createdAt: now - (240 + random.below(2200)) * MINUTE_MS,
      }),
    ]),
  );
}
