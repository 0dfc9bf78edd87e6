import { useEffect, useRef } from 'react';
import { KeyboardEvents } from 'react-native-keyboard-controller';

/** Returns a ref that is true while the keyboard opens or closes. */
export function useIsKeyboardAnimatingRef() {
  const isAnimatingRef = useRef(false);
  useEffect(() => {
    const handleStart = () => (isAnimatingRef.current = true);
    const handleEnd = () => (isAnimatingRef.current = false);
    const subscriptions = [
      KeyboardEvents.addListener('keyboardWillShow', handleStart),
      KeyboardEvents.addListener('keyboardWillHide', handleStart),
      KeyboardEvents.addListener('keyboardDidShow', handleEnd),
      KeyboardEvents.addListener('keyboardDidHide', handleEnd),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isAnimatingRef;
}
