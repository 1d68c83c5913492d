import type { ReactNode } from 'react';

import type { Animal } from '@domain/records';

export function ArchiveBanner(_props: { animal: Animal }): ReactNode {
  return null;
}
