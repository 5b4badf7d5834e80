import { z, type ZodType } from 'zod';

import type { WorldState } from '@/dev/faults/worldState';
import type { Random } from '@/dev/harness/random';

import { numbers } from './size';

const HOSTILE_TEXT = [
  ...[
    '',
    ' ',
    '\n',
    '\0',
    '.',
    '..',
    '/',
    'a/b',
    'ada/private/town',
    '../ada',
    'a.b',
    'a`b',
    '*',
    '~',
    '[0]',
    '%',
    '\\',
  ],
  ...['__proto__', '__name__', '__ada__', 'constructor', 'toString', 'toMillis', '_', 'a_b_c', '0', '#', '@', '#__x__'],
  ...[
    '\ud83d',
    'ab\udc00cd',
    '#\ud83d',
    '\u202e',
    '\u200b',
    'İ',
    'ﷺ'.repeat(60),
    '𝒜'.repeat(100),
    `e${'\u0301'.repeat(900)}`,
  ],
  ...['nosuchthing', 'ada/story/missing', 'ada/reel/..', 'ada/avatar/', 'ada/avatar/\ud83d', 'a b '.repeat(25)],
  ...[64, 100, 300, 1501, 2 ** 20 + 1].map((length) => 'x'.repeat(length)),
];
const HOSTILE_NUMBERS = [
  0,
  -1,
  0.5,
  1e-7,
  90,
  -180,
  99_999,
  2 ** 31,
  2 ** 32 - 1,
  Date.UTC(9999, 0),
  2 ** 53 - 1,
  1e308,
  -1e308,
];
const WRONG_TYPES = [null, undefined, true, 'text', 7, [], [null], {}, JSON.parse('{"__proto__":{"length":1}}')];

/** The collection that an id field names, where its own name doesn't say. */
const COLLECTIONS = { id: 'reel', served: 'reel', author: 'user', handle: 'user', story: 'stories' };

/** What a field of this name could rightly hold in that world. */
function realValues(field: string, { documents, files }: WorldState): string[] {
  if (field.endsWith('Key')) return files.map(({ key }) => key);
  const stem = field.replace(/Ids?$/, '');
  const ids = [...documents.keys()]
    .map((path) => path.split('/').slice(-2))
    .flatMap(([collection, id]) => (collection.startsWith(COLLECTIONS[stem] ?? stem) ? [id] : []));
  return ids.length > 0 ? ids : ['flood', 'Bristol', 'outlet1.co.uk'];
}

function plausible(shape, field: string, state: WorldState, random: Random): unknown {
  const within = (inner, name = field) => plausible(inner, name, state, random);
  if ('const' in shape) return shape.const;
  if (shape.enum) return random.pick(shape.enum);
  if (shape.anyOf ?? shape.oneOf) return within(random.pick(shape.anyOf ?? shape.oneOf));
  switch (random.pick([shape.type].flat())) {
    case 'object':
      return Object.fromEntries(
        Object.entries(shape.properties ?? {}).map(([name, inner]) => [name, within(inner, name)]),
      );
    case 'array':
      return numbers(Math.min(1 + random.below(4), shape.maxItems ?? Infinity)).map(() => within(shape.items));
    case 'string':
      return (
        random.pick(realValues(field, state).filter((value) => value.match(new RegExp(shape.pattern ?? '', 'u')))) ??
        'unused12'
      );
    case 'integer':
    case 'number':
      return random.pick(
        [1, 24, 2654675, state.now].filter((n) => n <= (shape.maximum ?? shape.exclusiveMaximum ?? n)),
      );
    case 'boolean':
      return random.next() < 0.5;
    default:
      return null;
  }
}

/** Every way of spoiling one part of a value. */
function spoilt(value: unknown): unknown[] {
  if (typeof value === 'string') return [...HOSTILE_TEXT, ...WRONG_TYPES];
  if (typeof value === 'number') return [...HOSTILE_NUMBERS, ...WRONG_TYPES];
  if (typeof value !== 'object' || value === null) return WRONG_TYPES;
  if (Array.isArray(value)) {
    const [first, ...rest] = value;
    const long = [31, 501].flatMap((length) => [
      numbers(length).map(() => first),
      numbers(length).map((n) => `id${n}`),
    ]);
    return [...spoilt(first).map((item) => [item, ...rest]), ...long, ...WRONG_TYPES];
  }
  const fields = Object.entries(value).flatMap(([name, field]) =>
    spoilt(field).map((bad) => ({ ...value, [name]: bad })),
  );
  return [...fields, ...WRONG_TYPES];
}

/** Inputs of a schema's shape that name things in `state`, and each of them with one part made hostile. */
export function nearValid(schema: ZodType, state: WorldState, random: Random, count: number): unknown[] {
  const shape = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  const bases = new Set(numbers(count).map(() => JSON.stringify(plausible(shape, '', state, random))));
  return [...bases].map((base) => JSON.parse(base)).flatMap((base) => [base, ...spoilt(base)]);
}
