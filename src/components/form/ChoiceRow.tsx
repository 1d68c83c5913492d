import type { ReactNode } from 'react';

import { Icon } from '@/components/common/Icon';
import { ListRow } from '@/components/common/ListRow';

type ChoiceRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isSelected: boolean;
  onPress: () => void;
};

export function ChoiceRow({ isSelected, ...rowProps }: ChoiceRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={26}
          color={isSelected ? 'action' : 'checkboxBorder'}
        />
      }
    />
  );
}
