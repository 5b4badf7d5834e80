import { MAX_SUMMARY_LENGTH, parseFeed } from '@/functions/src/news/feed/parseFeed';

const LINK = '<link>https://example.org/a</link>';
const rss = (...items: string[]) =>
  `<rss version="2.0"><channel><link>https://example.org/</link>${items.map((item) => `<item>${item}</item>`).join('')}</channel></rss>`;
const read = (xml: string, origin = {}) => parseFeed(Buffer.from(xml), origin);
const itemWith = (xml: string) => read(rss(`<title>Ferry late</title>${LINK}${xml}`))[0]!;

describe('formats', () => {
  const expected = [
    {
      title: 'Weir reopens',
      summary: 'After a year.',
      url: 'https://example.org/news/weir',
      originalUrl: null,
      imageUrl: null,
      publishedAt: Date.UTC(2027, 0, 5, 14),
      categories: ['Rivers'],
      point: null,
    },
  ];

  test('RSS', () => {
    const item = `<title>Weir reopens</title><link> /news/weir </link><description>After a year.</description>
      <category>Rivers</category><pubDate><![CDATA[Tue, 05 Jan 2027 14:00:00 GMT]]></pubDate>`;
    expect(read(rss(item))).toEqual(expected);
  });

  test('Atom, under any prefix', () => {
    const atom = `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://example.org/news/"><entry>
      <title>Weir reopens</title><link rel="replies" href="replies"/><link href="weir"/><summary>After a year.</summary>
      <category term="Rivers"/><updated>2027-01-06T00:00:00Z</updated><published>2027-01-05T14:00:00Z</published>
      </entry></feed>`;
    expect(read(atom)).toEqual(expected);
    expect(read(atom.replace(/<(\/?)/g, '<$1a:').replace('xmlns', 'xmlns:a'))).toEqual(expected);
  });

  test('RDF', () => {
    const rdf = `<rdf:RDF><channel/><item rdf:about="https://example.org/news/weir"><title>Weir reopens</title>
      <description>After a year.</description><dc:subject>Rivers</dc:subject><dc:date>2027-01-05T15:00+01:00</dc:date>
      </item></rdf:RDF>`;
    expect(read(rdf)).toEqual(expected);
  });

  test.each([0, 1, 2, 1500])('a channel of %i items gives as many', (count) => {
    const entries = read(rss(...Array(count).fill(`<title>Wind &amp; rain</title>${LINK}`)));
    expect(entries.map(({ title }) => title)).toEqual(Array(count).fill('Wind & rain'));
  });

  test('a server’s warnings around the feed are ignored', () => {
    expect(read(`<br><b>Warning</b>: slow query\n${rss(`<title>Ok</title>${LINK}`)}<!-- 0.2 s`)).toHaveLength(1);
  });

  test('an error page, an empty file and a feed cut off anywhere are failures', () => {
    expect(() => read('<!DOCTYPE html><html><body>Bad gateway</body></html>')).toThrow('web page');
    const whole = rss(`<title><![CDATA[One]]></title>${LINK}`);
    for (let length = 0; length < whole.length; length += 1) {
      expect(() => read(whole.slice(0, length))).toThrow(/cut off|not an RSS/);
    }
  });
});

describe('text', () => {
  test.each([
    ['Town&amp;#8217;s caf&eacute; floods', 'Town’s café floods'],
    ['2049', '2049'],
    ['00731', '00731'],
    ['true', 'true'],
    ['Q&A on R&D &copy=1', 'Q&A on R&D &copy=1'],
    ['Fish <![CDATA[& chips]]> return', 'Fish & chips return'],
    ['<![CDATA[<em>Gull</em>s &amp; terns]]>', 'Gulls & terns'],
    ['Road<br>shut <i>again</i>', 'Road shut again'],
    ['&lt;Update 2&gt; 3 &lt; 4', '<Update 2> 3 < 4'],
    ["Rates < 3% aren't coming", "Rates < 3% aren't coming"],
    ['\n  Two\r\n\tlines&nbsp; ', 'Two lines'],
  ])('the title %j reads %j', (written, title) => {
    expect(read(rss(`<title>${written}</title><guid>00731</guid>${LINK}`))[0]?.title).toBe(title);
  });

  test('an Atom title is markup only when it says so', () => {
    const titleOf = (title: string) =>
      read(`<feed><entry>${title}<id>https://example.org/a</id></entry></feed>`)[0]?.title;
    expect(titleOf('<title>The &lt;video&gt; tag</title>')).toBe('The <video> tag');
    expect(titleOf('<title type="xhtml"><div xmlns="x">A <b>bold</b> plan</div></title>')).toBe('A bold plan');
  });

  test('the charset comes from the declaration or the header', () => {
    const body = rss(`<title>Povode\xf2 v \xfadol\xed</title>${LINK}`);
    const declared = Buffer.from(`<?xml version="1.0" encoding="windows-1250"?>${body}`, 'latin1');
    expect(parseFeed(declared)[0]?.title).toBe('Povodeň v údolí');
    expect(parseFeed(Buffer.from(body, 'latin1'), { charset: 'windows-1250' })[0]?.title).toBe('Povodeň v údolí');
  });

  test('a file’s own entities are not expanded', () => {
    const doctype = '<!DOCTYPE rss [<!ENTITY a "ha"><!ENTITY b "&a;&a;&a;">]>';
    expect(read(doctype + rss(`<title>&b;</title>${LINK}`))[0]?.title).toBe('&b;');
  });

  test('a summary loses its markup and scripts, and is cut between words', () => {
    const { summary } = itemWith(
      `<description><![CDATA[<script>go()</script><p>${'tide '.repeat(200)}</p>]]></description>`,
    );
    expect(summary).toMatch(/^(tide )+tide…$/);
    expect(summary.length).toBeLessThanOrEqual(MAX_SUMMARY_LENGTH);
  });

  test('an item with no title takes its description', () => {
    expect(read(rss(`<description>Gates open</description>${LINK}`))).toMatchObject([
      { title: 'Gates open', summary: '' },
    ]);
  });
});

describe('links', () => {
  test.each([
    ['<link>https://example.org/a?x=1&amp;copy=2&reg=3</link>', 'https://example.org/a?x=1&copy=2&reg=3'],
    ['<link><![CDATA[https://example.org/a?x=1&amp;y=2]]></link>', 'https://example.org/a?x=1&y=2'],
    ['<link>//news.example.org/a</link>', 'https://news.example.org/a'],
    ['<link/><guid>https://example.org/p/7</guid>', 'https://example.org/p/7'],
    ['<guid isPermaLink="false">https://example.org/p/7</guid>', undefined],
    ['<guid>00731</guid>', undefined],
    ['<link>javascript:alert(1)</link>', undefined],
    ['<link>https://trusted.example@other.example/</link>', undefined],
  ])('%s gives %s', (xml, url) => {
    expect(read(rss(`<title>Ferry late</title>${xml}`))[0]?.url).toBe(url);
  });

  test('with no site link, a relative one is relative to the feed', () => {
    const xml = '<rss><channel><item><title>Ferry late</title><link>ferry</link></item></channel></rss>';
    expect(read(xml, { url: 'https://example.org/news/rss' })[0]?.url).toBe('https://example.org/news/ferry');
  });
});

test.each([
  '<media:group><media:content url="/s.jpg" width="140"/><media:content url="/p.jpg" width="900"/></media:group>',
  '<media:content url="/v.mp4"><media:thumbnail url="/p.jpg"/></media:content>',
  '<enclosure url="/a" type="audio/mpeg"/><enclosure url="/p.jpg" type="image/jpeg"/>',
  '<description>&lt;img src="/t.gif" width="1"&gt;&lt;img src="data:,x"&gt;&lt;img alt="" src="/p.jpg"&gt;</description>',
])('the picture in %s is found', (xml) => {
  expect(itemWith(xml).imageUrl).toBe('https://example.org/p.jpg');
});

test.each([
  ['<georss:point>51.4 -2.6</georss:point>', { lat: 51.4, lng: -2.6 }],
  ['<geo:Point><geo:lat>51.4</geo:lat><geo:long>0</geo:long></geo:Point>', { lat: 51.4, lng: 0 }],
  ['<georss:where><gml:Point><gml:pos>51.4 -2.6</gml:pos></gml:Point></georss:where>', { lat: 51.4, lng: -2.6 }],
  ['<georss:point>0 0</georss:point>', null],
  ['<georss:point>151.2 -33.9</georss:point>', null],
  ['<geo:long>12</geo:long>', null],
])('the point in %s is %j', (xml, point) => {
  expect(itemWith(xml).point).toEqual(point);
});
