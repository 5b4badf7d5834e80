// For browser tests and the seed. Each control resolves once the news job has stored what it changed.
import { STAND_INS_URL } from '@/dev/addresses';

import type { ArticleOrder, PublishedArticle, StoryOrder } from './orders';
import { PUBLISHERS_URL } from './sources';

async function post(url: string, order: object = {}): Promise<Response> {
  const headers = { 'Content-Type': 'application/json' };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify(order) });
  if (!response.ok) throw new Error(`${url} answered ${response.status}: ${await response.text()}`);
  return response;
}

export async function readNewsNow(): Promise<void> {
  await post(`${STAND_INS_URL}/jobs/readNews`);
}

/** Has several outlets carry one story: the given headlines, or five of an invented one. The first leads its card. */
export async function breakStory(order: StoryOrder = {}): Promise<PublishedArticle[]> {
  return (await post(`${PUBLISHERS_URL}/break`, order)).json();
}

export async function publishArticle(order: ArticleOrder): Promise<PublishedArticle> {
  return (await post(`${PUBLISHERS_URL}/articles`, order)).json();
}

/** Takes every outlet down, or brings them all back. */
export async function setOutage(down: boolean): Promise<void> {
  await post(`${PUBLISHERS_URL}/outage`, { down });
}
