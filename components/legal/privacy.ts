import { REPORTS_KEPT_DAYS } from '@/domain/moderation/report';
import { NOTIFICATIONS_KEPT_MS } from '@/domain/notifications/notification';
import { DAY_MS } from '@/domain/time';

import type { LegalText } from './legalLinks';

export const PRIVACY: LegalText = {
  'What other accounts can see': [
    'Your handle, name, photo, bio and interests, who you follow and who follows you, and your Chirps, reposts, Reels and comments. An author is told when you like their Chirp.',
    'Blocking hides the two of you from each other in the app and stops all contact. It doesn’t make your Chirps private: any other account can still read them.',
  ],
  'What only some can see': [
    'A Story is shown to your followers for 24 hours, and its file is deleted within the next hour. Only its author sees who viewed it.',
    'A chat is open only to its members. Messages are not end-to-end encrypted: they are stored on our servers, and moderators see one, with the few before it, if a member reports it.',
  ],
  'What only you can see': [
    'Your city, saved and watched Reels, mutes, followed events, answers to community reports (others see only the totals), settings and the tokens that pushes are sent to. A push names who wrote to you, never what they wrote.',
  ],
  'Your location': [
    'If you allow it, your rough position is sent once to find the nearest town, and is not stored. A community report shows that town’s centre. You can pick a town by hand instead.',
    'Location tags are removed from photos and videos before they leave your device.',
  ],
  'Who else is involved': [
    'Your sign-in provider confirms who you are; we never see your password. Accounts and content are kept in Google’s Firebase. There are no adverts and no analytics.',
    'News pictures load from their publishers, who can see your device’s internet address, as they do when you open their article.',
    'If the app crashes, Sentry may be sent the kind of error, where in the code it happened and your device’s model. It gets none of your text, places or tokens.',
  ],
  'How long things are kept': [
    `A deleted Chirp’s text is kept for 24 hours, out of everyone’s sight, so that it can still be reported. A report keeps a copy of what was reported, for staff only, for ${REPORTS_KEPT_DAYS} days after the last report or decision, even if the account is deleted. Notifications are kept for ${NOTIFICATIONS_KEPT_MS / DAY_MS} days.`,
    'Your device keeps recent feed items, messages and drafts so that the app works offline. Signing out wipes them.',
    'Deleting your account erases your profile, private data and media within 24 hours, and leaves a “deleted user” placeholder where your Chirps were. Text messages that you sent stay with their recipients under that name.',
    'While you are suspended we keep a one-way hash of the id that your sign-in provider gives you, even if you delete the account, so that a new account with the same sign-in starts suspended too. Nothing else is stored with it, and it is erased when the suspension is lifted.',
  ],
};
