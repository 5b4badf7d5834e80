import type { User } from '@/domain/people/user';

export type SamplePerson = Pick<User, 'id' | 'handle' | 'displayName' | 'bio' | 'interests'> &
  Partial<Pick<User, 'badge'>>;

/** Invented people and bodies, most of them around Bristol and Bath. Maya's is the account with the most to look at. */
export const SAMPLE_PEOPLE: readonly SamplePerson[] = [
  {
    id: 'maya',
    handle: 'maya',
    displayName: 'Maya Okafor',
    bio: 'Paramedic, allotment keeper, fair-weather cyclist. Bedminster.',
    interests: ['community', 'weather', 'science', 'emergencies'],
  },
  {
    id: 'tom',
    handle: 'tom_reyes',
    displayName: 'Tom Reyes',
    badge: 'journalist',
    bio: 'City hall reporter. I read the appendices so you don’t have to.',
    interests: ['politics', 'community', 'business'],
  },
  {
    id: 'priya',
    handle: 'priya',
    displayName: 'Priya Raman',
    bio: 'Builds small robots, writes about big ones.',
    interests: ['technology', 'science', 'business'],
  },
  {
    id: 'riverwatch',
    handle: 'river_watch',
    displayName: 'Avon River Watch',
    badge: 'organization',
    bio: 'Volunteers reading the gauges from Bath to the sea. In danger? Call 999.',
    interests: ['weather', 'emergencies', 'community'],
  },
  {
    id: 'jonas',
    handle: 'jonas_b',
    displayName: 'Jonas Berg',
    bio: 'Sunday league keeper. Opinions on every back pass.',
    interests: ['sports', 'entertainment', 'community'],
  },
  {
    id: 'lena',
    handle: 'lena_skies',
    displayName: 'Dr Lena Kovač',
    bio: 'Meteorologist. Yes, bring a coat.',
    interests: ['weather', 'science', 'emergencies'],
  },
  {
    id: 'samir',
    handle: 'samir',
    displayName: 'Samir Haddad',
    bio: 'Translator and night-bus regular. أكتب بالعربية أيضًا',
    interests: ['community', 'politics', 'entertainment'],
  },
  {
    id: 'crumb',
    handle: 'crumb_and_co',
    displayName: 'Crumb & Co',
    badge: 'business',
    bio: 'Sourdough from six, cardamom buns until they’re gone.',
    interests: ['business', 'community', 'entertainment'],
  },
  {
    id: 'yuki',
    handle: 'yuki',
    displayName: 'Yuki Tanaka',
    bio: 'Stop-motion animator. Twelve frames a day is a good day.',
    interests: ['entertainment', 'technology', 'science'],
  },
  {
    id: 'westtravel',
    handle: 'west_travel',
    displayName: 'West Travel Desk',
    badge: 'official',
    bio: 'Roads, buses and ferries, as they change.',
    interests: ['emergencies', 'community', 'weather'],
  },
  {
    id: 'grace',
    handle: 'grace_runs',
    displayName: 'Grace Mensah',
    badge: 'journalist',
    bio: 'Sport, from the touchline. Slow marathoner.',
    interests: ['sports', 'community', 'entertainment'],
  },
  {
    id: 'owen',
    handle: 'owen_p',
    displayName: 'Owen Pritchard',
    bio: 'Retired economist with a telescope. Bath.',
    interests: ['business', 'politics', 'science'],
  },
];

/** Signs in to the moderators' console. */
export const SAMPLE_MODERATOR: SamplePerson = {
  id: 'moderator',
  handle: 'robin_staff',
  displayName: 'Robin Hale (moderator)',
  bio: 'Trust and safety at Wrenwire.',
  interests: ['community', 'technology', 'politics'],
};
