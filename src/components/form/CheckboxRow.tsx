import type { ReactNode } from 'react';

import { ListRow } from '@/components/common/ListRow';

import { CheckMark } from './Checkbox';

type CheckboxRowProps = {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  isChecked: boolean;
  onPress: () => void;
};

/** The whole row is the checkbox's touch target. */
export function CheckboxRow({ isChecked, ...rowProps }: CheckboxRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      role="checkbox"
      aria-checked={isChecked}
      trailing={<CheckMark isChecked={isChecked} />}
    />
  );
}
