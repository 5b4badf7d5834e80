import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { askToConfirm } from '@/components/ui/sheets';

/** While `unsaved`, any way of going back (button, swipe, Android's Back) asks first. */
export function useLeaveGuard(unsaved: boolean, message: string): void {
  const navigation = useNavigation();
  usePreventRemove(unsaved, ({ data }) => {
    const question = {
      title: 'Discard changes?',
      message,
      confirm: 'Discard',
      cancel: 'Keep editing',
      destructive: true,
    };
    void askToConfirm(question).then((discard) => discard && navigation.dispatch(data.action));
  });
}
