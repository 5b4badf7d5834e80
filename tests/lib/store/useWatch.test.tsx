import { act } from '@testing-library/react-native';
import { router } from 'expo-router';

import { useWatch } from '@/lib/store/hooks';
import { renderScreen } from '@/tests/support/renderScreen';

test('a screen listens only while it is in front', async () => {
  let listeners = 0;
  const watch = () => {
    listeners += 1;
    return () => (listeners -= 1);
  };
  function Listening() {
    useWatch(watch);
    return null;
  }

  await renderScreen(<Listening />);
  expect(listeners).toBe(1);
  await act(async () => router.push('/elsewhere'));
  expect(listeners).toBe(0);
  await act(async () => router.back());
  expect(listeners).toBe(1);
});
