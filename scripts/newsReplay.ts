// Sends recorded headlines through the news job's desk, run by run, and prints each as it would be stored at the end.
import { readFileSync } from 'node:fs';

import { decodeBuffer } from 'encoding-sniffer';
import { z } from 'zod';

import { MINUTE_MS } from '@/domain/time';
import { toArrivals } from '@/functions/src/news/desk/arrivals';
import { NewsDesk } from '@/functions/src/news/desk/desk';
import type { FiledArticle } from '@/functions/src/news/desk/filed';
import { articleIdOf, digest } from '@/functions/src/news/desk/identity';
import { parseFeedDate } from '@/functions/src/news/feed/dates';
import { type FeedEntry, MAX_SUMMARY_LENGTH, MAX_TITLE_LENGTH } from '@/functions/src/news/feed/parseFeed';
import { htmlToText, shorten } from '@/functions/src/news/feed/text';
import { READ_EVERY_MINUTES } from '@/functions/src/news/readNews';

const RUN_MS = READ_EVERY_MINUTES * MINUTE_MS;

const lineSchema = z.object({
  id: z.union([z.string(), z.number()]),
  title: z.string(),
  summary: z.string().nullish(),
  domain: z.string().refine((domain) => URL.canParse(`https://${domain}`), 'Not a domain name'),
  seenAt: z
    .string()
    .transform((text) => parseFeedDate(text))
    .pipe(z.number('Not a date and time')),
});
type Line = z.infer<typeof lineSchema>;

function readLines(file: string): Line[] {
  const texts = decodeBuffer(readFileSync(file), { defaultEncoding: 'utf-8' }).split(/\r\n?|\n/);
  return texts.flatMap((text, index) => {
    try {
      return text.trim() ? lineSchema.parse(JSON.parse(text)) : [];
    } catch (error) {
      const reason = error instanceof z.ZodError ? z.prettifyError(error) : (error as Error).message;
      throw new Error(`${file}, line ${index + 1}: ${reason}`);
    }
  });
}

function linkOf({ domain, id }: Line): string {
  return `https://${domain}/${digest(id)}`;
}

function toEntry(line: Line): FeedEntry {
  return {
    title: shorten(htmlToText(line.title), MAX_TITLE_LENGTH),
    summary: shorten(htmlToText(line.summary ?? ''), MAX_SUMMARY_LENGTH),
    url: linkOf(line),
    originalUrl: null,
    imageUrl: null,
    publishedAt: line.seenAt,
    categories: [],
    point: null,
  };
}

/** The lines that each run of the job would find, by the time of that run. */
function byRun(lines: Line[]): [now: number, lines: Line[]][] {
  const runOf = ({ seenAt }: Line): number => Math.ceil(seenAt / RUN_MS) * RUN_MS;
  const runs = new Map(lines.map((line) => [runOf(line), [] as Line[]]));
  for (const line of lines) runs.get(runOf(line))?.push(line);
  return [...runs].sort(([a], [b]) => a - b);
}

function replay(lines: Line[]): object[] {
  const desk = new NewsDesk();
  const stored = new Map<string, FiledArticle>();
  for (const [now, found] of byRun(lines)) {
    const arrivals = toArrivals([{ source: { url: 'replay' }, entries: found.map(toEntry), watched: true }], now);
    for (let batch = desk.nextBatch(arrivals); batch.length > 0; batch = desk.nextBatch(arrivals)) {
      for (const article of desk.file(batch, now).articles) stored.set(article.id, { ...article });
    }
  }
  return lines.map((line) => {
    const { clusterId, breaking, topics, place } = stored.get(articleIdOf(linkOf(line))) ?? {};
    return { id: line.id, cluster: clusterId, breaking, topics, lat: place?.lat, lng: place?.lng };
  });
}

try {
  const [file] = process.argv.slice(2);
  if (!file) throw new Error('Usage: npm run -s news:replay -- FILE');
  for (const answer of replay(readLines(file))) console.log(JSON.stringify(answer));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 2;
}
