import { usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { ColumnsStep } from '../components/ColumnsStep';
import { FileStep } from '../components/FileStep';
import { ImportStatus } from '../components/ImportStatus';
import { RowsStep } from '../components/RowsStep';
import { useAnimalImport } from '../hooks/useAnimalImport';

export function ImportAnimalsScreen(): ReactNode {
  const animalImport = useAnimalImport();
  const { draft, result, isImporting, clearError } = animalImport;
  const [areColumnsConfirmed, setAreColumnsConfirmed] = useState(false);
  const hasStarted = isImporting || result !== undefined;

  function changeStep(isConfirmed: boolean): void {
    clearError();
    setAreColumnsConfirmed(isConfirmed);
  }

  // Back, by button or by gesture, returns from the rows to the columns.
  usePreventRemove(areColumnsConfirmed && !hasStarted, () => changeStep(false));

  if (!draft) return <FileStep animalImport={animalImport} />;
  if (hasStarted) return <ImportStatus animalImport={animalImport} />;
  if (areColumnsConfirmed) return <RowsStep animalImport={animalImport} draft={draft} />;
  return <ColumnsStep animalImport={animalImport} draft={draft} onContinue={() => changeStep(true)} />;
}
