import type { ReactNode } from 'react';

import type { IconName } from '@/components/common/Icon';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';

type SettingsRowProps = {
  title: string;
  subtitle?: string;
  icon: IconName;
  badge?: ReactNode;
  isDestructive?: boolean;
  onPress: () => void;
};

export function SettingsRow({ icon, isDestructive, ...rowProps }: SettingsRowProps): ReactNode {
  return (
    <ListRow
      {...rowProps}
      titleColor={isDestructive ? 'danger' : 'text'}
      leading={<IconCircle icon={icon} tone={isDestructive ? 'danger' : 'action'} />}
      hasChevron
    />
  );
}
