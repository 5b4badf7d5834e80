import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { DeleteAccountScreen } from '@/components/account/DeleteAccountScreen';
import { EditProfileScreen } from '@/components/account/EditProfileScreen';
import { OnboardingScreen } from '@/components/account/OnboardingScreen';
import { SettingsScreen } from '@/components/account/SettingsScreen';
import { SignInScreen } from '@/components/account/SignInScreen';
import { SuspendedScreen } from '@/components/account/SuspendedScreen';
import { LegalScreen } from '@/components/legal/LegalScreen';
import { CrashScreen } from '@/components/shell/CrashScreen';
import { Refusal } from '@/domain/refusal';
import { routes } from '@/domain/routes';
import { renderScreen } from '@/tests/support/renderScreen';

jest.mock('expo-auth-session', () => ({
  fetchDiscoveryAsync: () => Promise.reject(new Error('Network request failed')),
}));

const button = (name: string) => screen.getByRole('button', { name });

test.each([
  ['Settings', <SettingsScreen />, 'Blocked accounts'],
  ['Edit profile', <EditProfileScreen />, 'Add your city'],
  ['Suspended', <SuspendedScreen />, /support@wrenwire.example/],
  ['Terms', <LegalScreen path={routes.terms} />, /30 Chirps an hour/],
  ['Privacy', <LegalScreen path={routes.privacy} />, /not end-to-end encrypted/],
  ['Guidelines', <LegalScreen path={routes.guidelines} />, /support@wrenwire.example/],
  ['Not found', <LegalScreen path="/legal/other" />, 'Page not found'],
  ['Crash', <CrashScreen error={new Error('snag')} retry={jest.fn()} />, 'Try again'],
])('%s renders', async (_name, element, text) => {
  await renderScreen(element);
  expect(await screen.findByText(text)).toBeOnTheScreen();
});

test('sign-in offers a retry when the provider cannot be reached', async () => {
  await renderScreen(<SignInScreen />, { account: null });
  fireEvent.press(button('Sign in'));
  expect(await screen.findByText(/Couldn’t reach the sign-in service/)).toBeOnTheScreen();
  expect(button('Try again')).toBeEnabled();
});

test('someone who loses the race for a handle is told beside it, and keeps what they entered', async () => {
  const createProfile = jest.fn(() => Promise.reject(new Refusal('already-exists', '@ada is taken. Try another.')));
  await renderScreen(<OnboardingScreen />, { account: null, calls: { createProfile } });
  fireEvent.changeText(screen.getByLabelText('Display name'), 'Ada');
  fireEvent.changeText(screen.getByLabelText('Handle'), '@Ada');
  for (const name of ['Weather', 'Sports', 'Science']) fireEvent.press(screen.getByRole('checkbox', { name }));
  await waitFor(() => expect(button('Continue')).toBeEnabled());
  fireEvent.press(button('Continue'));

  expect(await screen.findByText('@ada is taken. Try another.')).toBeOnTheScreen();
  expect(createProfile).toHaveBeenCalledWith(expect.objectContaining({ handle: 'ada' }));
  expect(screen.getByLabelText('Display name')).toHaveDisplayValue('Ada');
});

test('deleting an account takes its handle, and ends the session', async () => {
  const { store } = await renderScreen(<DeleteAccountScreen />, { calls: { deleteAccount: () => null } });
  expect(button('Delete my account')).toBeDisabled();
  fireEvent.changeText(screen.getByLabelText('Type your handle to confirm'), '@Viewer');
  fireEvent.press(button('Delete my account'));
  await waitFor(() => expect(store.getState().session.phase).toBe('signedOut'));
});
