import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';
import { Platform } from 'react-native';

/**
 * A key that changes on iOS each time the screen regains focus. There, gesture-handler 2 stops
 * delivering touches to a sortable list whose screen was detached, until the list mounts again.
 * See https://github.com/MatiPl01/react-native-sortables/issues/349; gesture-handler 3 fixes it.
 */
export function useGestureResetKey(): number {
  const [key, setKey] = useState(0);
  const focusCount = useRef(0);
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS === 'ios') setKey(focusCount.current);
      focusCount.current += 1;
    }, []),
  );
  return key;
}
