import type { Chirp, ChirpStatus } from './chirp';

/** All that a Chirp says. It leaves the document when the Chirp is deleted or hidden. */
export type ChirpContent = Pick<
  Chirp,
  'text' | 'hashtags' | 'mentionIds' | 'topics' | 'isReport' | 'place' | 'newsRef' | 'correction' | 'eventIds'
>;

export const NO_CONTENT: ChirpContent = {
  text: '',
  hashtags: [],
  mentionIds: [],
  topics: [],
  isReport: false,
  place: null,
  newsRef: null,
  correction: null,
  eventIds: [],
};

export function contentOf(chirp: Chirp): ChirpContent {
  const { text, hashtags, mentionIds, topics, isReport, place, newsRef, correction = null, eventIds = [] } = chirp;
  return { text, hashtags, mentionIds, topics, isReport, place, newsRef, correction, eventIds };
}

/** The fields that turn a Chirp into a placeholder, which keeps its counts and its place in a thread. */
export function placeholderFields(status: Exclude<ChirpStatus, 'visible'>): ChirpContent & Pick<Chirp, 'status'> {
  return { ...NO_CONTENT, status };
}

/** What a Chirp starts from. */
export const BLANK_CHIRP: Omit<Chirp, 'id' | 'authorId' | 'writtenAt' | 'createdAt'> = {
  ...NO_CONTENT,
  replyToId: null,
  repostOfId: null,
  likeCount: 0,
  replyCount: 0,
  repostCount: 0,
  status: 'visible',
};
