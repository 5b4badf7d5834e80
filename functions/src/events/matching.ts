import type { Chirp } from '@/domain/chirps/chirp';
import type { NewsCluster } from '@/domain/news/news';
import { distanceKm } from '@/domain/places/geo';
import { spansOf, type TextSpan } from '@/domain/text/spans';
import { HOUR_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';
import { isEveryday, termsOf } from '@/functions/src/news/clustering/terms';
import { findTerms } from '@/functions/src/news/tagging/terms';
import { readPassage } from '@/functions/src/news/tagging/words';

/** A report can come this long before an event's first article, or after its latest. */
export const MATCH_MARGIN_MS = 6 * HOUR_MS;
const IN_TOWN_KM = 10;
const NEARBY_KM = 30;

/** What befalls a whole town at once, so that two in one town at one time are the same one. Fires and crashes are not. */
const TOWN_WIDE = termsOf(
  'flood floodwater earthquake quake tsunami wildfire bushfire hurricane typhoon cyclone tornado blizzard storm snow',
);
const HAZARD_TOPICS: readonly Topic[] = ['weather', 'emergencies'];

/** Words that any local story or report may have. */
const LOCAL_COLOUR = termsOf(`road street lane avenue town city village centre center central area local north south
  east west resident neighbour neighbor police crew traffic shut closure avoid outside`);

export type ReportFacts = Pick<Chirp, 'text' | 'topics' | 'place' | 'writtenAt'>;
export type StoryFacts = Pick<NewsCluster, 'title' | 'summary' | 'place' | 'firstAt' | 'latestAt'>;

/** "#BristolFlood" and "#bristolflood" both say "flood". */
function spelledOut({ kind, text }: TextSpan, city: string): string {
  if (kind !== 'hashtag') return kind === 'plain' ? text : ' ';
  const words = text.slice(1).replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2');
  return ` ${words.toLowerCase().replace(city.toLowerCase().replaceAll(' ', ''), ' ')} `;
}

/** The words that say what happened: those of the topics' vocabulary, outside figures of speech. */
function subjectsOf(text: string): string[] {
  return findTerms(readPassage(text)).flatMap(({ term }) => (term.meanings.length > 0 ? termsOf(term.text) : []));
}

function namesIn(text: string): string[] {
  return readPassage(text).words.flatMap((word) => (word.capitalised ? termsOf(word.text) : []));
}

/** The telling words that the two share: what happened, and details of where or to what. */
function sharedWords(told: string, story: StoryFacts, city: string): { subjects: string[]; details: string[] } {
  const ignored = [...LOCAL_COLOUR, ...termsOf(`${city} ${story.place?.city ?? ''}`)];
  const published = [...termsOf(story.title), ...termsOf(story.summary)];
  const shared = termsOf(told).filter(
    (term) => published.includes(term) && !isEveryday(term) && !ignored.includes(term),
  );
  const [inReport, inHeadline] = [subjectsOf(told), subjectsOf(story.title)];
  return {
    subjects: shared.filter((term) => inReport.includes(term) && inHeadline.includes(term)),
    details: shared.filter((term) => !inReport.includes(term) && !inHeadline.includes(term)),
  };
}

/** Whether a community report is about an event. A wrong match misleads where a missed one only omits, so doubt is a no. */
export function reportMatches(report: ReportFacts, story: StoryFacts): boolean {
  const { place, writtenAt } = report;
  if (!place || !story.place) return false;
  if (writtenAt < story.firstAt - MATCH_MARGIN_MS || writtenAt > story.latestAt + MATCH_MARGIN_MS) return false;
  const km = distanceKm(place, story.place);
  if (km > NEARBY_KM) return false;

  const spans = spansOf(report.text);
  const wordsOf = (some: TextSpan[]): string => some.map((span) => spelledOut(span, place.city)).join('');
  const told = wordsOf(spans);
  const { subjects, details } = sharedWords(told, story, place.city);
  if (km > IN_TOWN_KM && place.city !== story.place.city) return subjects.length > 0 && details.length >= 2;

  if (subjects.length === 0) {
    // Names alone show only that two things happened in the same street.
    const names = namesIn(`${told} ${story.title}`);
    return details.length >= 3 && details.some((term) => !names.includes(term));
  }
  const tagged = termsOf(wordsOf(spans.filter(({ kind }) => kind === 'hashtag')));
  const filedAsHazard = report.topics.some((topic) => HAZARD_TOPICS.includes(topic));
  return (
    details.length > 0 || subjects.some((term) => TOWN_WIDE.includes(term) && (filedAsHazard || tagged.includes(term)))
  );
}
