import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';

interface DiscardGuard {
  /** True while an attempt to leave waits for `answerQuestion`. */
  isAsking: boolean;
  answerQuestion(shouldLeave: boolean): void;
  /** Lets the screen close without a question from now on. */
  disableGuard(): void;
}

/** Intercepts every way of leaving the screen, Android's back button included. */
export function useDiscardGuard(isLocked: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction>();
  const isDisabledRef = useRef(false);

  usePreventRemove(true, ({ data }) => {
    if (isDisabledRef.current) {
      navigation.dispatch(data.action);
    } else if (!isLocked) {
      setPendingAction(data.action);
    }
  });

  return {
    isAsking: pendingAction !== undefined,
    answerQuestion(shouldLeave) {
      setPendingAction(undefined);
      if (shouldLeave && pendingAction) {
        navigation.dispatch(pendingAction);
      }
    },
    disableGuard() {
      isDisabledRef.current = true;
    },
  };
}
