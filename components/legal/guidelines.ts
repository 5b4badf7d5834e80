import type { LegalText } from './legalLinks';

export const GUIDELINES: LegalText = {
  'Report what you saw': [
    'People make decisions from community reports. Say what you saw, where and when, and say so if you only heard it from someone else. Never invent an emergency, or confirm one that you haven’t seen.',
    'If you got something wrong, add a correction. When it’s over, mark your report resolved.',
  ],
  'Treat people decently': [
    'No threats, harassment or hatred of people for who they are. No sexual content involving children, and no intimate pictures shared without consent. Don’t publish anyone’s address or private details.',
  ],
  'Be who you say you are': [
    'Don’t pose as another person, an outlet or an authority. Badges for journalists, organizations, businesses and official accounts are given only by staff.',
  ],
  'No spam': ['No scams, bulk messages, or accounts made to inflate likes, follows or trends.'],
  'When something is wrong': [
    'Every Chirp, message, Story, Reel, comment and profile has Report in its menu. Its author is not told who reported it.',
    'You can also block someone, which works both ways, or mute words, hashtags, people and news sources.',
    'A moderator reads each report, and may hide the content or suspend the account. Hidden content can be restored on appeal.',
  ],
};
