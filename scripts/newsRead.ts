// Prints what the news job reads from feed files, one JSON object a line.
import { readFileSync } from 'node:fs';

import { parseFeed } from '@/functions/src/news/feed/parseFeed';

function read(file: string): object[] {
  try {
    return parseFeed(readFileSync(file)).map(({ title, url, publishedAt, point }) => ({
      file,
      title,
      url,
      publishedAt: publishedAt === null ? null : new Date(publishedAt).toISOString(),
      ...point,
    }));
  } catch (error) {
    return [{ file, error: (error as Error).message }];
  }
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error('Usage: npm run -s news:read -- FILE...');
  process.exitCode = 2;
}
for (const file of files) for (const line of read(file)) console.log(JSON.stringify(line));
