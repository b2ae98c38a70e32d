import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from '../../context/DialogContext';

/** Asks before a screen with unsaved changes is left. Call the function that it returns once they are saved. */
export function useLeaveGuard(hasChanges) {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const isReleased = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const question = { title: 'Leave without saving?', action: 'Discard changes', cancel: 'Keep editing' };
    if (isReleased.current || (await dialogs.confirm(question))) navigation.dispatch(data.action);
  });

  return () => {
    isReleased.current = true;
  };
}
