import type { Mute, MuteTarget } from '@/domain/mutes/mute';
import { EMPTY_CIRCLE } from '@/domain/people/circle';

import { anAccount } from './samples';

/** The viewer's account, with mutes whose ids are m0 and onward. */
export function accountMuting(...targets: (MuteTarget & Partial<Mute>)[]) {
  const mutes = Object.fromEntries(targets.map((target, n) => [`m${n}`, { id: `m${n}`, until: null, ...target }]));
  return anAccount('viewer', { circle: { ...EMPTY_CIRCLE, mutes } });
}
