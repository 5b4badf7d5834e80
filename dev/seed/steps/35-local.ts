import { addChirp } from '@/dev/harness/chirps';
import type { SeedStep } from '@/dev/seed/seed';
import { MINUTE_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';
import { searchTowns } from '@/functions/src/places/searchTowns';

type Report = [minutesAgo: number, authorId: string, town: string, topic: Topic, text: string];

/** From the towns around Bristol and Bath, so that each town's Local differs. */
const REPORTS: Report[] = [
  [
    18,
    'westtravel',
    'Keynsham',
    'emergencies',
    'Bypass down to one lane towards Bath while a lorry is recovered. Allow an extra 20 minutes. #Traffic',
  ],
  [
    52,
    'grace',
    'Clevedon',
    'weather',
    'Waves coming right over the marine lake wall. The seafront path is taped off, so take the top road.',
  ],
  [
    95,
    'owen',
    'Bath',
    'community',
    'Telescopes out on the top lawn from seven if the cloud holds off. Saturn first, cocoa after. All welcome.',
  ],
  [
    170,
    'riverwatch',
    'Bradford-on-Avon',
    'weather',
    'Town bridge gauge is up 40 cm since breakfast and still rising. The towpath is under water. #RiverAvon',
  ],
  [
    260,
    'jonas',
    'Portishead',
    'community',
    'Found by the marina: one soaked, very friendly spaniel, red collar, no tag. He’s at the vet on the high street.',
  ],
  [
    410,
    'crumb',
    'Frome',
    'business',
    'Our van is at the market until two. Whatever is left goes to the community fridge.',
  ],
  [
    620,
    'samir',
    'Chepstow',
    'community',
    'Station lift is out again. Staff will book a taxi for anyone who can’t manage the footbridge.',
  ],
  [
    900,
    'yuki',
    'Weston-super-Mare',
    'community',
    'Beach clean done: 31 bags, one traffic cone, half a surfboard. Same time next month.',
  ],
];

const seedLocal: SeedStep = async ({ ctx }) => {
  for (const [minutesAgo, authorId, name, topic, text] of REPORTS) {
    const [town] = searchTowns(`${name}, UK`);
    if (!town) throw new Error(`The gazetteer has no ${name}.`);
    const clock = { now: () => ctx.clock.now() - minutesAgo * MINUTE_MS };
    await addChirp({ ...ctx, clock }, { authorId, text, topics: [topic], townId: town.townId });
  }
};

export default seedLocal;
