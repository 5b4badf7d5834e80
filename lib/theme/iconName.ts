import type icons from './icons.json';

/** The Material Design icons that the app uses. To add one, write its name where it is needed and run `npm run fonts`. */
export type IconName = keyof typeof icons;
