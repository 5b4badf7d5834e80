import { decodeXML } from 'entities';
import { XMLParser } from 'fast-xml-parser';

const MAX_NESTING = 64;

export interface XmlElement {
  /** In lower case, under the usual prefix of its namespace. RSS and Atom elements have none. */
  name: string;
  attributes: Record<string, string | undefined>;
  children: XmlElement[];
  text: string;
}

/** From a prefix as written to the usual one for its namespace. */
type Prefixes = (prefix: string) => string;
type ParsedNode = Record<string, unknown>;

/** A publisher may bind any prefix to a namespace. */
const USUAL_PREFIXES: [namespace: RegExp, prefix: string][] = [
  [/w3\.org\/2005\/atom|purl\.org\/atom\/ns|purl\.org\/rss\/1\.0\/?$/i, ''],
  [/22-rdf-syntax-ns/, 'rdf:'],
  [/purl\.org\/dc\//, 'dc:'],
  [/rss\/1\.0\/modules\/content/, 'content:'],
  [/yahoo\.com\/mrss/, 'media:'],
  [/georss\.org\/georss/, 'georss:'],
  [/wgs84_pos/, 'geo:'],
  [/opengis\.net\/gml/, 'gml:'],
];

/** Publishers put unescaped HTML in these, where one `<br>` would swallow the rest of the file. */
const PROSE_ELEMENTS = ['title', 'description', 'summary', 'content', 'content:encoded'];

const parser = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  ignorePiTags: true,
  parseTagValue: false,
  trimValues: false,
  // Entities that a file defines for itself are never expanded, so they cannot blow up.
  processEntities: false,
  cdataPropName: '#cdata',
  stopNodes: PROSE_ELEMENTS.map((name) => `..${name}`),
  maxNestedTags: MAX_NESTING,
  jPath: false,
});

function tagOf(node: ParsedNode): string {
  return Object.keys(node).find((key) => key !== ':@') ?? '';
}

/** Prose elements arrive unparsed, with their CDATA sections still marked. */
function unescape(raw: string): string {
  const [outside = '', ...sections] = raw.split('<![CDATA[');
  const unwrapped = sections.map((section) => {
    const [literal, ...after] = section.split(']]>');
    return literal + decodeXML(after.join(''));
  });
  return decodeXML(outside) + unwrapped.join('');
}

function textOf(node: ParsedNode): string {
  if ('#cdata' in node) return (node['#cdata'] as ParsedNode[]).map((part) => part['#text']).join('');
  return '#text' in node ? unescape(String(node['#text'])) : '';
}

function withDeclared(inherited: Prefixes, attributes: [name: string, value: string][]): Prefixes {
  const declared = attributes.flatMap(([name, uri]): [string, string][] => {
    const usual = name.startsWith('xmlns:') && USUAL_PREFIXES.find(([namespace]) => namespace.test(uri));
    return usual ? [[`${name.slice('xmlns:'.length)}:`, usual[1]]] : [];
  });
  if (declared.length === 0) return inherited;
  const own = new Map(declared);
  return (prefix) => own.get(prefix) ?? inherited(prefix);
}

function toElements(nodes: ParsedNode[], inherited: Prefixes): XmlElement[] {
  return nodes.flatMap((node) => {
    const tag = tagOf(node);
    if (tag.startsWith('#')) return [];
    const attributes = Object.entries((node[':@'] ?? {}) as Record<string, string>).map(
      ([name, value]): [string, string] => [name.toLowerCase(), decodeXML(value).trim()],
    );
    const prefixes = withDeclared(inherited, attributes);
    const content = node[tag] as ParsedNode[];
    return {
      name: tag.toLowerCase().replace(/^[^:]+:/, prefixes),
      attributes: Object.fromEntries(attributes),
      children: toElements(content, prefixes),
      text: content.map(textOf).join('').trim(),
    };
  });
}

/** The top-level elements. The parser forgives broken markup, so this does not show that the text was whole. */
export function parseXml(text: string): XmlElement[] {
  return toElements(parser.parse(text) as ParsedNode[], (prefix) => prefix);
}

/** The children with any of `names`, those of the first name first. */
export function childrenNamed(parent: XmlElement, ...names: string[]): XmlElement[] {
  return names.flatMap((name) => parent.children.filter((child) => child.name === name));
}

export function descendantsNamed(parent: XmlElement, ...names: string[]): XmlElement[] {
  const found: XmlElement[] = [];
  const visit = (element: XmlElement): void => {
    if (names.includes(element.name)) found.push(element);
    element.children.forEach(visit);
  };
  parent.children.forEach(visit);
  return found;
}
