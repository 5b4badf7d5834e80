import { act, fireEvent, screen } from '@testing-library/react-native';

import { PagedList } from '@/components/shell/PagedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Txt } from '@/components/ui/Txt';
import { usePages } from '@/lib/store/usePages';
import { connectionChanged } from '@/lib/store/watchDevice';
import { renderScreen } from '@/tests/support/renderScreen';

function Words({ loader }) {
  const pages = usePages(loader);
  return (
    <PagedList
      pages={pages}
      items={pages.items}
      renderItem={({ item }) => <Txt>{item}</Txt>}
      empty={<EmptyState icon="bird" title="No words" />}
    />
  );
}

const renderWords = (fetchPage) => renderScreen(<Words loader={(cursor) => () => fetchPage(cursor)} />);

test('shows a skeleton, then the empty state', async () => {
  let answer;
  await renderWords(() => new Promise((resolve) => (answer = resolve)));
  expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  await act(async () => answer({ items: [], cursor: null }));
  expect(screen.getByText('No words')).toBeOnTheScreen();
});

test('pages past empty pages until it has rows', async () => {
  await renderWords(async (cursor) =>
    (cursor ?? 0) < 3 ? { items: [], cursor: (cursor ?? 0) + 1 } : { items: ['weir'], cursor: null },
  );
  expect(await screen.findByText('weir')).toBeOnTheScreen();
});

test('a failure offers a retry', async () => {
  await renderWords(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('down'))
      .mockResolvedValue({ items: ['weir'], cursor: null }),
  );
  fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));
  expect(await screen.findByText('weir')).toBeOnTheScreen();
});

test('offline it says so, loads by itself on reconnecting, and then keeps its rows under the banner', async () => {
  const { store } = await renderWords(
    jest
      .fn()
      .mockRejectedValueOnce(new Error('down'))
      .mockResolvedValue({ items: ['weir'], cursor: null }),
  );
  const setOnline = (online) => act(async () => store.dispatch(connectionChanged(online)));
  await setOnline(false);
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  await setOnline(true);
  await setOnline(false);
  expect(await screen.findByText('weir')).toBeOnTheScreen();
  expect(screen.getByText('Offline — showing saved items')).toBeOnTheScreen();
});
