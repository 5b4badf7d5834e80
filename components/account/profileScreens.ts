// One lazy chunk for both screens that use zod. Code that two chunks share is fetched at start, and zod is large.
export { EditProfileScreen } from './EditProfileScreen';
export { OnboardingScreen } from './OnboardingScreen';
