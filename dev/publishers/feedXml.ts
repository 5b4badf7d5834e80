import { escapeUTF8 as escape } from 'entities';

import { topicLabel } from '@/domain/topics';

import type { Article } from './newsroom';
import { type OutletId, OUTLETS, siteOf } from './outlets';
import { PUBLISHERS_URL } from './sources';

const NAMESPACES = [
  'xmlns:dc="http://purl.org/dc/elements/1.1/"',
  'xmlns:georss="http://www.georss.org/georss"',
  'xmlns:media="http://search.yahoo.com/mrss/"',
].join(' ');

function element(name: string, text: string | undefined): string {
  return text ? `<${name}>${escape(text)}</${name}>` : '';
}

function sharedElements({ title, point, scene, summary }: Article): string {
  const picture = scene
    ? `<media:content medium="image" url="${PUBLISHERS_URL}/pictures/${scene}/${summary.length}.jpg"/>`
    : '';
  return element('title', title) + element('georss:point', point && `${point.lat} ${point.lng}`) + picture;
}

function rssItem(article: Article): string {
  const { url, summary, topic, publishedAt } = article;
  return `<item>${sharedElements(article)}${element('link', url)}${element('description', summary)}
    ${element('category', topic && topicLabel(topic))}${element('pubDate', new Date(publishedAt).toUTCString())}</item>`;
}

function atomEntry(article: Article): string {
  const { url, summary, topic, publishedAt } = article;
  return `<entry>${sharedElements(article)}<link href="${escape(url)}"/>${element('id', url)}${element('summary', summary)}
    ${topic ? `<category term="${topic}"/>` : ''}${element('updated', new Date(publishedAt).toISOString())}</entry>`;
}

function rdfItem(article: Article): string {
  const { url, summary, topic, publishedAt } = article;
  return `<item rdf:about="${escape(url)}">${sharedElements(article)}${element('link', url)}${element('description', summary)}
    ${element('dc:subject', topic)}${element('dc:date', new Date(publishedAt).toISOString())}</item>`;
}

export function feedXml(outlet: OutletId, articles: Article[]): string {
  const { name, format } = OUTLETS[outlet];
  const [title, site] = [element('title', name), siteOf(outlet)];
  const channel = title + element('link', site) + element('description', `The latest from ${name}`);
  switch (format) {
    case 'rss':
      return `<rss version="2.0" ${NAMESPACES}><channel>${channel}${articles.map(rssItem).join('\n')}</channel></rss>`;
    case 'atom':
      return `<feed xmlns="http://www.w3.org/2005/Atom" ${NAMESPACES}>${title}<link href="${site}"/>
        ${articles.map(atomEntry).join('\n')}</feed>`;
    case 'rdf':
      return `<rdf:RDF xmlns="http://purl.org/rss/1.0/" xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#" ${NAMESPACES}>
        <channel rdf:about="${site}">${channel}</channel>${articles.map(rdfItem).join('\n')}</rdf:RDF>`;
  }
}
