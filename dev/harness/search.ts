import type { World } from './world';

/** Every page of a search, in order. */
export async function searchAll(
  world: World,
  uid: string,
  name: 'searchChirps' | 'searchPeople' | 'searchNews',
  query: string,
): Promise<string[]> {
  let page = await world.call(uid, name, { query, cursor: null });
  const ids = [...page.ids];
  while (page.cursor) {
    page = await world.call(uid, name, { query, cursor: page.cursor });
    ids.push(...page.ids);
  }
  return ids;
}

/** An event with one article for each headline, with only the fields that search reads. */
export function storedEvent(clusterId: string, titles: readonly string[], at = Date.now()): [string, object][] {
  const articles = titles.map((title, i): [string, object] => [
    `newsItems/${clusterId}a${i}`,
    { clusterId, title, summary: '', publishedAt: new Date(at + i) },
  ]);
  const cluster = {
    title: titles[0],
    summary: '',
    publishers: [],
    topics: [],
    place: null,
    breaking: null,
    mergedInto: null,
  };
  return [[`clusters/${clusterId}`, cluster], ...articles];
}
