import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { ChirpPreview } from '@/components/chirps/ChirpPreview';
import { ChirpRow } from '@/components/chirps/ChirpRow';
import { FollowedEventsScreen } from '@/components/events/FollowedEventsScreen';
import { NewsScreen } from '@/components/news/NewsScreen';
import { STALE_AFTER_MS } from '@/domain/events/report';
import { MINUTE_MS } from '@/domain/time';
import { renderScreen } from '@/tests/support/renderScreen';
import { aChirp, aCluster, anAccount, aUser } from '@/tests/support/samples';

const ago = (minutes: number) => Date.now() - minutes * MINUTE_MS;
const EVENT = aCluster('flood', {
  formerIds: ['old'],
  publishers: ['herald.example', 'post.example'],
  firstAt: ago(42),
  breaking: { at: ago(5), sourceCount: 7, spanMs: 42 * MINUTE_MS },
});
const anArticle = (id: string, publishedAt: number) => ({ ...aCluster(id), publishedAt });

/** Answers each query from `lists`, and counts documents as Firestore bills them. Older pages never come. */
function server(lists: (query) => object[]) {
  const stored = { 'clusters/old': aCluster('old', { mergedInto: 'flood' }), 'clusters/flood': EVENT };
  const meter = { reads: 0 };
  function get(path: string) {
    meter.reads += 1;
    return stored[path] ?? (path.startsWith('users/') ? aUser(path.slice('users/'.length)) : null);
  }
  function list(query) {
    const docs = lists(query).slice(0, query.limit);
    meter.reads += Math.max(1, docs.length);
    return docs as never[];
  }
  const listen = (read) => (target, emit) => (emit(read(target)), () => undefined);
  const documents = {
    get: async (path) => get(path),
    list: (query) => (query.startAfter ? new Promise<never>(() => undefined) : Promise.resolve(list(query))),
    watch: listen(get),
    watchList: listen(list),
  };
  return { documents, meter };
}

describe('the coverage page', () => {
  test('shows, for a link to a merged story, one timeline without blocked people', async () => {
    const byField = {
      clusterId: [anArticle('later', ago(1)), anArticle('earliest', EVENT.firstAt)],
      eventIds: [
        aChirp('rude', { authorId: 'foe', createdAt: ago(2) }),
        aChirp('between', { createdAt: ago(20) }),
        aChirp('sighting', { isReport: true, createdAt: ago(50) }),
      ],
    };
    const { documents } = server(({ where }) => byField[where[0][0]] ?? []);
    const account = anAccount('viewer', { circle: { following: [], blocked: ['foe'] } });
    const { currentPath } = await renderScreen(<NewsScreen clusterId="old" />, { documents, account });

    const rows = await screen.findAllByTestId('moment');
    const expected = [/Story later/, /Chirp between/, /First outlet.*Story earliest/, /Before any outlet.*sighting/];
    expect(rows).toHaveLength(expected.length);
    expected.forEach((words, index) => expect(rows[index]).toHaveTextContent(words));
    expect(screen.getByText('7 outlets in 42 min')).toBeOnTheScreen();
    fireEvent.press(screen.getByRole('link', { name: 'Chirp about this' }));
    expect(currentPath()).toBe('/compose?news=flood');
  });

  test('opens within 60 reads, with every Chirp by another person, liked and reposted', async () => {
    const many = (make) => Array.from({ length: 500 }, (_, i) => make(i));
    const { documents, meter } = server(({ collection, where: [[field], second] }) => {
      if (collection === 'newsItems') return many((i) => anArticle(`a${i}`, ago(i)));
      if (field === 'eventIds') return many((i) => aChirp(`c${i}`, { authorId: `author${i}`, createdAt: ago(i) }));
      return second[2].map((id) => ({ id: `viewer_${id}`, clusterId: id }));
    });
    await renderScreen(<NewsScreen clusterId="old" />, { documents });
    await screen.findAllByRole('button', { name: /^Unlike/ });
    expect(screen.getByRole('button', { name: 'Unfollow this event' })).toBeOnTheScreen();
    expect(meter.reads).toBeLessThanOrEqual(60);
  });

  test('drops an older Chirp that is hidden and takes it back, with few listeners and none once it is left', async () => {
    const chirps = Array.from({ length: 26 }, (_, i) => aChirp(`c${i}`, { createdAt: ago(i) }));
    const { documents } = server(() => []);
    const listeners = new Map();
    const listening = (field: string) => [...listeners].filter(([{ where }]) => where[0][0] === field);
    const tell = (field: string, docs: object[]) => act(async () => listening(field).at(-1)![1](docs));
    await renderScreen(<NewsScreen clusterId="flood" />, {
      documents: {
        ...documents,
        get: async (path) => chirps.find(({ id }) => path === `chirps/${id}`) ?? documents.get(path),
        watchList: (query, emit) => (listeners.set(query, emit), emit([]), () => listeners.delete(query)),
      },
    });
    await screen.findByText('Timeline');
    // They arrive one by one, and each pushes another off the newest page.
    for (let newest = 17; newest >= 0; newest--) await tell('eventIds', chirps.slice(newest, newest + 9));
    expect(listening('__name__').map(([{ where }]) => where[0][2].length)).toEqual([15, 2]);

    expect(screen.getByText('Chirp c9')).toBeOnTheScreen();
    await tell('__name__', [{ ...chirps[9], status: 'hidden', text: '' }]);
    expect(screen.queryByText('Chirp c9')).toBeNull();
    await tell('__name__', []);
    expect(await screen.findByText('Chirp c9')).toBeOnTheScreen();

    fireEvent.press(screen.getByRole('link', { name: 'Chirp about this' }));
    expect(listening('__name__')).toEqual([]);
  });

  test('says so when there is no such story', async () => {
    await renderScreen(<NewsScreen clusterId="nothing" />);
    expect(await screen.findByText('News not found')).toBeOnTheScreen();
  });
});

test('Followed events lists a merged event, and ends the follow that was made before the merge', async () => {
  const { documents } = server(() => [{ id: 'viewer_old', clusterId: 'old' }]);
  const { store } = await renderScreen(<FollowedEventsScreen />, { documents });
  await screen.findByText('Story flood');
  fireEvent.press(screen.getByRole('button', { name: 'Unfollow this event' }));
  await waitFor(() => expect(store.runtime.documents.remove).toHaveBeenCalledWith('eventFollows/viewer_old'));
});

test.each([
  ['old and unconfirmed', {}, true],
  ['confirmed', { confirmCount: 1 }, false],
  ['resolved', { resolvedAt: 1 }, false],
  ['recent', { writtenAt: ago(30) }, false],
])('a report that is %s: stale', async (_name, fields, stale) => {
  const report = aChirp('r', { isReport: true, writtenAt: Date.now() - STALE_AFTER_MS, ...fields });
  await renderScreen(<ChirpRow chirpId="r" />, { bundle: { chirps: [report] } });
  expect(screen.queryAllByText(/may be out of date/)).toHaveLength(Number(stale));
  expect(screen.getByText(/^Written .* · posted /)).toBeOnTheScreen();
});

test('a Chirp shared to a chat shows its correction and counts', async () => {
  const fields = { isReport: true, confirmCount: 3, disputeCount: 1, correction: { text: 'Mill Road', at: ago(1) } };
  await renderScreen(<ChirpPreview chirpId="r" />, { bundle: { chirps: [aChirp('r', fields)] } });
  expect(screen.getByTestId('chirp-preview')).toHaveTextContent(/Mill Road.*3 saw it too · 1 said no longer true/);
});
