import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import type { ResortId } from '../../domain/resort';
import { useActions } from '../../state/hooks';

/** Keeps the conditions of `resortIds` fresh while the screen is focused. */
export function useOpenResorts(resortIds: readonly ResortId[]): void {
  const { openResorts } = useActions();
  // A string is compared by value, so an equal array does not rerun the effect.
  const joinedIds = resortIds.join(',');
  useFocusEffect(useCallback(() => openResorts(joinedIds.split(',')), [joinedIds, openResorts]));
}
