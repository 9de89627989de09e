import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';

export interface LeaveGuard {
  isConfirming: boolean;
  confirmLeave: () => void;
  cancelLeave: () => void;
}

/** Leaves a form once it `isComplete`. Until then, holds navigation while it `hasChanges`. */
export function useLeaveGuard({
  hasChanges,
  isComplete,
}: {
  hasChanges: boolean;
  isComplete: boolean;
}): LeaveGuard {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges && !isComplete, ({ data }) => setHeldAction(data.action));

  useEffect(() => {
    if (isComplete) navigation.goBack();
  }, [isComplete, navigation]);

  return {
    isConfirming: heldAction !== null,
    confirmLeave: () => {
      if (heldAction) navigation.dispatch(heldAction);
    },
    cancelLeave: () => setHeldAction(null),
  };
}
