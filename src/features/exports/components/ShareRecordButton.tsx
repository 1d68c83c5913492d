import type { ReactNode } from 'react';

import type { Animal } from '@domain/records';

export function ShareRecordButton(_props: { animal: Animal }): ReactNode {
  return null;
}
