import { colors } from '@/lib/theme/tokens';

/** Screens draw their own headers. */
export const STACK_OPTIONS = { headerShown: false, contentStyle: { backgroundColor: colors.page } };
