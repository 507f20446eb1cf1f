import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';
import { navigateBack } from './navigation';

/**
 * Asks before the screen is left while `isChanged`. Render `discardDialog` in the screen. After a
 * save or a deletion call `leaveScreen`, which runs `navigate` without asking.
 */
export function useDiscardGuard(isChanged: boolean) {
  const navigation = useNavigation();
  const isLeavingRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isChanged, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function leaveScreen(navigate: () => void = navigateBack): void {
    isLeavingRef.current = true;
    setBlockedAction(null);
    navigate();
  }

  const discardDialog = blockedAction && (
    <DiscardDialog
      onDiscard={() => leaveScreen(() => navigation.dispatch(blockedAction))}
      onDismiss={() => setBlockedAction(null)}
    />
  );
  return { discardDialog, leaveScreen };
}
