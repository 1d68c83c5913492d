import type { ReactNode } from 'react';

import type { AnimalTabProps } from '@/features/animals/components/AnimalTabFrame';
import { AnimalTabFrame } from '@/features/animals/components/AnimalTabFrame';

export function CareTab({ animal, header }: AnimalTabProps): ReactNode {
  return (
    <AnimalTabFrame animal={animal} isScrollable>
      {header}
    </AnimalTabFrame>
  );
}
