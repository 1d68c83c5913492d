import type { ReactNode } from 'react';

import type { Animal } from '@domain/records';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';

import { AnimalMenu } from './AnimalMenu';

/** `header` holds the portrait and the tab strip. A tab puts it at the top of its scroll view or list. */
export type AnimalTabProps = { animal: Animal; header: ReactNode };

type AnimalTabFrameProps = {
  animal: Animal;
  footer?: ReactNode;
  isScrollable?: boolean;
  children: ReactNode;
};

export function AnimalTabFrame({ animal, ...frameProps }: AnimalTabFrameProps): ReactNode {
  return <ScreenFrame header={<StackHeader action={<AnimalMenu animal={animal} />} />} {...frameProps} />;
}
