import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { rssOf } from '@/dev/harness/news';
import { onDemandStories } from '@/dev/publishers/stories/onDemand';

const folder = mkdtempSync(join(tmpdir(), 'wrenwire-news-'));
afterAll(() => rmSync(folder, { recursive: true }));

function run(script: string, ...contents: string[]) {
  const files = contents.map((_, i) => join(folder, `${i}.txt`));
  files.forEach((file, i) => writeFileSync(file, contents[i]!));
  const { status, stdout, stderr } = spawnSync('npm', ['run', '-s', script, '--', ...files], { encoding: 'utf8' });
  return {
    status,
    stderr,
    files,
    lines: stdout
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line)),
  };
}

test('news:read reports an unreadable file and goes on', () => {
  const article = { title: 'Weir reopens', url: 'https://example.org/a?utm_source=rss' };
  const { status, files, lines } = run('news:read', '<rss><channel>', rssOf([article]));
  expect(status).toBe(0);
  expect(lines).toEqual([
    { file: files[0], error: 'The feed is cut off before its end.' },
    { file: files[1], ...article, publishedAt: null },
  ]);
});

test('news:replay answers with each headline’s final state', () => {
  const headlines = onDemandStories('Leeds')[0]!.headlines.map((title, id) =>
    JSON.stringify({ id, title, domain: `outlet${id}.example`, seenAt: `2027-01-05T10:${id}0:00Z` }),
  );
  const { lines } = run('news:replay', headlines.join('\r\n'));
  expect(lines).toMatchObject(headlines.map((_, id) => ({ id, cluster: lines[0].cluster, breaking: true })));
});

test('news:replay names the line that it cannot read', () => {
  const line = JSON.stringify({ id: 'a', title: 'Weir reopens', domain: 'example.org', seenAt: 'soon' });
  expect(run('news:replay', `\n${line}`)).toMatchObject({
    status: 2,
    stderr: expect.stringMatching(/line 2.*seenAt/s),
  });
});
