import { act, fireEvent, screen } from '@testing-library/react-native';

import { reportAction } from '@/components/moderation/reportAction';
import { MAX_NOTE_CHARS } from '@/domain/moderation/report';
import { renderScreen } from '@/tests/support/renderScreen';

it('needs a reason and a note that fits, and keeps both when sending fails', async () => {
  const merge = jest.fn().mockRejectedValueOnce(new Error('Network Error'));
  await renderScreen(<></>, { documents: { merge } });
  await act(async () => reportAction({ targetType: 'reel', targetId: 'r1' }).onPress!());
  const send = () => screen.getByRole('button', { name: 'Send report' });
  const write = (note: string) => fireEvent.changeText(screen.getByLabelText('Details (optional)'), note);
  expect(send()).toBeDisabled();

  fireEvent.press(screen.getByText('Abuse'));
  write('x'.repeat(MAX_NOTE_CHARS + 1));
  expect(send()).toBeDisabled();
  write(' At 0:12 ');
  await act(async () => fireEvent.press(send()));
  expect(screen.getByText(/Couldn’t reach Wrenwire/)).toBeOnTheScreen();

  await act(async () => fireEvent.press(send()));
  expect(merge).toHaveBeenLastCalledWith(
    'reports/viewer_reel_r1',
    expect.objectContaining({ reason: 'abuse', note: 'At 0:12' }),
  );
  expect(screen.queryByText('Send report')).toBeNull();
});
