import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import type { Animal } from '@domain/records';

export type AnimalSelection = {
  /** Null outside selection mode. */
  selectedIds: ReadonlySet<string> | null;
  /** Enters selection mode if needed. */
  setSelected: (animals: readonly Animal[], isSelected: boolean) => void;
  endSelection: () => void;
};

/** Android's back button ends the selection. */
export function useAnimalSelection(): AnimalSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string> | null>(null);
  const isSelecting = selectedIds !== null;

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        setSelectedIds(null);
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting]),
  );

  function setSelected(animals: readonly Animal[], isSelected: boolean): void {
    setSelectedIds((previousIds) => {
      const nextIds = new Set(previousIds);
      for (const { id } of animals) {
        if (isSelected) nextIds.add(id);
        else nextIds.delete(id);
      }
      return nextIds;
    });
  }

  return { selectedIds, setSelected, endSelection: () => setSelectedIds(null) };
}
