import type { Point } from '@/domain/places/geo';
import { type Clock, MINUTE_MS } from '@/domain/time';
import type { Topic } from '@/domain/topics';
import { searchTowns } from '@/functions/src/places/searchTowns';

import type { ArticleOrder, StoryOrder } from './orders';
import { OUTLET_IDS, type OutletId, siteOf } from './outlets';
import type { Scene } from './pictures/drawPicture';
import { BRISTOL_STORIES } from './stories/bristol';
import { onDemandStories } from './stories/onDemand';
import type { SampleStory } from './stories/story';
import { WEST_COUNTRY_STORIES } from './stories/westCountry';
import { WORLD_STORIES } from './stories/world';

export const SAMPLE_STORIES = [...BRISTOL_STORIES, ...WEST_COUNTRY_STORIES, ...WORLD_STORIES];

const USUAL_MINUTES_APART = 23;

export interface Article {
  outlet: OutletId;
  title: string;
  summary: string;
  url: string;
  publishedAt: number;
  topic?: Topic;
  scene?: Scene;
  point?: Point;
}

function linkFor(outlet: OutletId, edition: string, title: string): string {
  const slug = title.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return `${siteOf(outlet)}/${edition}/${slug}`;
}

/** Links carry the day, so a restart on the same day adds nothing, and one on a later day brings fresh news. */
function sampleArticles(
  { headlines, minutesAgo, minutesApart = USUAL_MINUTES_APART, ...story }: SampleStory,
  now: number,
): Article[] {
  const day = new Date(now).toISOString().slice(0, 10);
  return (Object.entries(headlines) as [OutletId, string][]).map(([outlet, title], turn) => ({
    ...story,
    outlet,
    title,
    url: linkFor(outlet, day, title),
    publishedAt: now - (minutesAgo - turn * minutesApart) * MINUTE_MS,
  }));
}

function pointOf(name: string): Point {
  const [town] = searchTowns(name);
  if (!town) throw new RangeError(`There is no town named ${name}.`);
  return { lat: town.lat, lng: town.lng };
}

/** What the invented outlets have published. The sample stories are dated back from the moment that it opens. */
export class Newsroom {
  private readonly articles: Map<string, Article>;
  private storiesBroken = 0;

  constructor(private readonly clock: Clock) {
    const samples = SAMPLE_STORIES.flatMap((story) => sampleArticles(story, clock.now()));
    this.articles = new Map(samples.map((article) => [article.url, article]));
  }

  articlesOf(outlet: OutletId): Article[] {
    return [...this.articles.values()]
      .filter((article) => article.outlet === outlet)
      .sort((a, b) => b.publishedAt - a.publishedAt);
  }

  publish({
    outlet = 'meridianpost',
    summary = '',
    minutesAgo = 0,
    town,
    point,
    url,
    ...order
  }: ArticleOrder): Article {
    const now = this.clock.now();
    const article = {
      ...order,
      outlet,
      summary,
      url: url ?? linkFor(outlet, `${now}-${this.articles.size}`, order.title),
      publishedAt: now - minutesAgo * MINUTE_MS,
      point: point ?? (town ? pointOf(town) : undefined),
    };
    this.articles.set(article.url, article);
    return article;
  }

  /** The outlets publish a minute apart, the last one now. */
  breakStory(order: StoryOrder): Article[] {
    const { headlines = [], ...details } = order.headlines ? order : { ...this.nextStory(order), ...order };
    return headlines.map((title, turn) =>
      this.publish({ ...details, title, outlet: OUTLET_IDS[turn], minutesAgo: headlines.length - 1 - turn }),
    );
  }

  private nextStory({ point, town = point ? 'the area' : 'Bristol' }: StoryOrder): StoryOrder {
    const stories = onDemandStories(town);
    return { ...stories[this.storiesBroken++ % stories.length], town };
  }
}
