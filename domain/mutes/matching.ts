import type { Subject } from '@/domain/people/lens';
import { hashtagKey } from '@/domain/search/terms';
import { findAddresses } from '@/domain/text/links';
import { hashtagsIn } from '@/domain/text/spans';

import type { Mute, MuteKind, MuteTarget } from './mute';
import { hasPhrase, phraseKey, readingsOf } from './words';

/** The mutes that keep a subject from the viewer. */
export type MuteFinder = (subject: Subject) => Mute[];

function keyOf({ kind, value }: MuteTarget): string {
  if (kind === 'word') return phraseKey(value);
  return kind === 'hashtag' ? hashtagKey(value) : value;
}

export const isSameTarget = (a: MuteTarget, b: MuteTarget): boolean => a.kind === b.kind && keyOf(a) === keyOf(b);

function linksTo(text: string, domain: string): boolean {
  if (!text.toLowerCase().includes(domain)) return false;
  return findAddresses(text).some(({ url }) => {
    const host = url?.split(/[/?#:]+/)[1] ?? '';
    return `.${host.toLowerCase()}`.endsWith(`.${domain}`);
  });
}

/** It reads each text once, since the app's lists ask again at every change to the store. */
function createTextFinder(mutes: readonly Mute[]): (text: string) => Mute[] {
  if (mutes.length === 0) return () => [];
  const keyed = mutes.map((mute) => ({ mute, key: keyOf(mute) }));
  const answers = new Map<string, Mute[]>();

  function find(text: string): Mute[] {
    const readings = readingsOf(text);
    const tags = readings.includes('#') ? hashtagsIn(text).map(hashtagKey) : [];
    // A phrase also matches the hashtag that runs its words together.
    const isTagged = (key: string): boolean => tags.some((tag) => tag === key.replaceAll(' ', ''));
    return keyed
      .filter(({ mute, key }) => isTagged(key) || (mute.kind === 'word' && hasPhrase(readings, key)))
      .map(({ mute }) => mute);
  }

  return (text) => {
    const found = answers.get(text) ?? find(text);
    answers.set(text, found);
    return found;
  };
}

/** `mutes` are those in force. */
export function createMuteFinder(viewerId: string, mutes: readonly Mute[]): MuteFinder {
  const ofKind = (...kinds: MuteKind[]): Mute[] => mutes.filter(({ kind }) => kinds.includes(kind));
  const people = ofKind('person');
  const sources = ofKind('source');
  const findInText = createTextFinder(ofKind('word', 'hashtag'));

  return ({ authorId, text, publishers = [] }) => {
    if (authorId === viewerId) return [];
    const noOutletLeft = publishers.every((domain) => sources.some(({ value }) => value === domain));
    const isFrom = (domain: string): boolean =>
      (noOutletLeft && publishers.includes(domain)) || Boolean(authorId && text && linksTo(text, domain));
    return [
      ...people.filter(({ value }) => value === authorId),
      ...sources.filter(({ value }) => isFrom(value)),
      ...(text ? findInText(text) : []),
    ];
  };
}
