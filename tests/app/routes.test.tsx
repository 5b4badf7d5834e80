import { readdirSync } from 'node:fs';
import { sep } from 'node:path';

import { act, screen } from '@testing-library/react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { EMPTY_CIRCLE } from '@/domain/people/circle';
import { routes } from '@/domain/routes';
import { HOUR_MS, SECOND_MS } from '@/domain/time';
import { phaseChanged } from '@/lib/account/sessionSlice';
import { pretendGroup } from '@/tests/support/chatSamples';
import { renderApp } from '@/tests/support/renderScreen';
import { aChirp, aCluster, anAccount, aUser } from '@/tests/support/samples';

jest.mock('expo-auth-session', () => ({ fetchDiscoveryAsync: () => new Promise(() => undefined) }));

/** What each `[parameter]` in a file's path stands for. One id names a chat, a Chirp and a news story. */
const PARAMETERS = { id: 'crew', handle: 'ada', authorId: 'ada', tag: 'weir', topic: 'weather', page: 'terms' };
const PHASES = { [routes.signIn]: 'signedOut', [routes.onboarding]: 'onboarding' };

const PATHS = readdirSync('app', { recursive: true })
  .map((file) => `/${file.replaceAll(sep, '/')}`)
  .filter((file) => file.endsWith('.tsx') && !/\/[_+]/.test(file))
  .map((file) => file.replace(/\/\(\w+\)|(\/index)?\.tsx$/g, '') || '/');

function fillParameters(path: string) {
  return path.replace(/\[(\w+)\]/g, (_, name) => {
    if (!(name in PARAMETERS)) throw new Error(`Give [${name}] a value in PARAMETERS.`);
    return PARAMETERS[name];
  });
}

/** A server that has what the paths name. Other calls fail, and their screens must survive that. */
function sampleServer() {
  const chirp = aChirp('crew', { text: 'High water at the #weir, @viewer' });
  const cluster = aCluster('crew');
  const bundle = { users: [aUser('ada')], chirps: [chirp], clusters: [cluster] };
  const stored = { 'chirps/crew': chirp, 'clusters/crew': cluster };
  const story = { id: 's', authorId: 'ada', mediaType: 'photo', url: 'https://media.example/s', viewCount: null };
  const chats = pretendGroup();
  chats.say(2);
  const inChat = (target) => (target.collection ?? target).startsWith('conversations');
  const answer = (emit, value) => (emit(value), () => undefined);
  return {
    bundle,
    calls: {
      getProfile: () => ({ userId: 'ada', bundle }),
      getStories: () => [{ ...story, createdAt: Date.now(), expiresAt: Date.now() + HOUR_MS }],
    },
    documents: {
      get: async (path) => (inChat(path) ? chats.documents.get(path) : (stored[path] ?? null)),
      list: async (query) => (inChat(query) ? chats.documents.list(query) : []),
      watch: (path, emit) => (inChat(path) ? chats.documents.watch(path, emit) : () => undefined),
      watchList: (query, emit) => (inChat(query) ? chats.documents.watchList(query, emit) : answer(emit, [])),
    },
  };
}

/** A browser draws these, but on a phone they are an error. */
function textsOutsideText(node) {
  const children = node.children ?? [];
  return node.type === 'Text' ? [] : children.flatMap((child) => (child.type ? textsOutsideText(child) : child));
}

afterEach(() => jest.restoreAllMocks());

test.each(PATHS)('%s renders through the app’s layouts, with no warning', async (pattern) => {
  const complaints = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];
  const path = fillParameters(pattern);
  const account = PHASES[path] ? null : anAccount('viewer', { circle: { ...EMPTY_CIRCLE, following: ['ada'] } });
  const { store, currentPath } = await renderApp(path, { ...sampleServer(), account });
  if (PHASES[path]) await act(async () => store.dispatch(phaseChanged(PHASES[path])));
  // Long enough for every feature's listeners to start.
  await act(() => jest.advanceTimersByTimeAsync(2 * SECOND_MS));

  expect(currentPath()).toBe(path);
  expect(screen.UNSAFE_queryAllByProps({ role: 'main' })).not.toHaveLength(0);
  expect(screen.queryByText(/^(Something went wrong|Page not found)$/)).toBeNull();
  expect([screen.toJSON()].flat().flatMap(textsOutsideText)).toEqual([]);
  expect(complaints.flatMap(({ mock }) => mock.calls)).toEqual([]);
});

test('a link that names no screen says so', async () => {
  await renderApp('/nowhere');
  expect(screen.getByText('Page not found')).toBeOnTheScreen();
});

test.each([
  ['wrenwire://sign-in?code=c&state=s', false],
  ['exp://192.0.2.7:8081/--/sign-in?state=s&error=access_denied', false],
  ['wrenwire://sign-in?next=%2Flocal', true],
  ['wrenwire://search?q=/sign-in?state=s', true],
])('the router follows %s: %s', (path, followed) => {
  expect(redirectSystemPath({ path, initial: false })).toBe(followed ? path : null);
  expect(redirectSystemPath({ path, initial: true })).toBe(path);
});
