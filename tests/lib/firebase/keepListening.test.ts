import { Refusal } from '@/domain/refusal';
import { keepListening } from '@/lib/firebase/keepListening';

beforeEach(() => jest.useFakeTimers());

function failingWith(error: Error) {
  const listen = jest.fn((_emit, fail) => {
    setTimeout(() => fail(error));
    return jest.fn();
  });
  return { listen, stop: keepListening(listen, jest.fn()) };
}

test('a listener that errors starts again after 1, 2 and 4 seconds, until it is stopped', () => {
  const { listen, stop } = failingWith(new Error('unavailable'));
  const startsAfter = (ms: number) => {
    jest.advanceTimersByTime(ms);
    return listen.mock.calls.length;
  };
  expect([900, 200, 2000, 4000].map(startsAfter)).toEqual([1, 2, 3, 4]);
  stop();
  expect(startsAfter(60_000)).toBe(4);
});

test('a listener that is refused does not', () => {
  const { listen } = failingWith(new Refusal('permission-denied', 'No.'));
  jest.advanceTimersByTime(60_000);
  expect(listen).toHaveBeenCalledTimes(1);
});
