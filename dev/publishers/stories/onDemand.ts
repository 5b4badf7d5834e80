import type { Scene } from '@/dev/publishers/pictures/drawPicture';
import type { Topic } from '@/domain/topics';

export interface OnDemandStory {
  topic: Topic;
  scene: Scene;
  summary: string;
  headlines: string[];
}

/** Stories to break, taken in turn. They share no wording, so that each is an event of its own. */
export function onDemandStories(town: string): OnDemandStory[] {
  return [
    {
      topic: 'emergencies',
      scene: 'city',
      summary: 'Traffic lights are out and engineers expect to restore supplies in stages.',
      headlines: [
        `Substation fault causes power cut across ${town}`,
        `${town} power cut blamed on substation fault`,
        'Power cut hits 60,000 after substation fails',
        'Engineers race to mend substation as power cut spreads',
        `Substation failure leaves much of ${town} without power`,
      ],
    },
    {
      topic: 'weather',
      scene: 'storm',
      summary: 'Roofs and trees were damaged along a two-mile path. People are asked to stay indoors.',
      headlines: [
        `Tornado tears roofs off houses in ${town}`,
        `Roofs ripped off as tornado strikes ${town}`,
        'Rare tornado damages roofs and topples trees',
        'Tornado leaves two-mile trail of damaged roofs',
        `${town} tornado: trees down and roofs torn away`,
      ],
    },
    {
      topic: 'emergencies',
      scene: 'crescent',
      summary: 'Builders found the device this morning. A disposal team is on its way.',
      headlines: [
        `Unexploded wartime bomb found on ${town} building site`,
        `Cordon set up around unexploded bomb in ${town}`,
        'Bomb disposal team called to unexploded wartime device',
        'Builders unearth unexploded wartime bomb',
        `Police widen ${town} cordon as wartime bomb is examined`,
      ],
    },
    {
      topic: 'science',
      scene: 'space',
      summary: 'Doorbell cameras caught the flash, and fragments may have reached the ground.',
      headlines: [
        `Meteor fireball and sonic boom startle ${town}`,
        `Sonic boom over ${town} was a meteor`,
        'Hunt for fragments after meteor fireball',
        'Doorbell cameras capture green meteor fireball',
        `Fireball meteor rattles ${town} windows with sonic boom`,
      ],
    },
    {
      topic: 'business',
      scene: 'chart',
      summary: 'Construction starts next year, and the first airships should fly three years later.',
      headlines: [
        `Airship factory to bring 3,000 jobs to ${town}`,
        `${town} chosen for cargo airship factory`,
        'Cargo airship maker promises 3,000 factory jobs',
        'Unions welcome jobs at airship factory',
        `Airship factory and 3,000 jobs confirmed for ${town}`,
      ],
    },
  ];
}
