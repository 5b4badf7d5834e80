import { act } from '@testing-library/react-native';
import { router } from 'expo-router';
import { View } from 'react-native';

import { goTo } from '@/lib/device/navigation';
import { renderScreen } from '@/tests/support/renderScreen';

test('a double tap opens one screen, which opens again straight after the system’s Back', async () => {
  const { currentPath } = await renderScreen(<View />);
  act(() => goTo('/chirp/a'));
  act(() => goTo('/chirp/a'));
  act(() => router.back());
  expect(currentPath()).toBe('/');
  act(() => goTo('/chirp/a'));
  expect(currentPath()).toBe('/chirp/a');
});
