import { RATE_LIMITS } from '@/domain/limits';

import type { LegalText } from './legalLinks';

export const TERMS: LegalText = {
  'Your account': [
    'By signing in you accept these terms and the community guidelines. You must be old enough to use a social network where you live, and you are responsible for what is done with your account.',
    'Wrenwire is free, and nothing is sold in it. You can delete your account in Settings at any time.',
  ],
  'What you post': [
    'It stays yours. You allow us to store it and show it to the people it is meant for, until you delete it. Post only what you have the right to share.',
    'A Chirp can’t be edited. You can delete it, or add a correction that shows under it.',
    `You can post up to ${RATE_LIMITS.chirp.max} Chirps an hour, ${RATE_LIMITS.story.max} Stories a day and ${RATE_LIMITS.reel.max} Reels a day. An account that sends, likes, follows or reports far faster than a person could is paused for a while.`,
  ],
  'News and community reports': [
    'Headlines, summaries and their pictures come from publishers’ public feeds and belong to those publishers. They are grouped, placed and marked as breaking automatically, which can go wrong.',
    'Community reports are written by other people, and nobody checks them first. A count of people who say they see it too is not proof.',
    'Wrenwire is not an emergency service and may be late or unavailable. If someone is in danger, call your local emergency number.',
  ],
  Moderation: [
    'Moderators may hide content or suspend an account that breaks the guidelines. You are told when that happens, and you can appeal.',
  ],
};
