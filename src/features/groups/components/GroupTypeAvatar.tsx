import type { ReactNode } from 'react';

import type { GroupType } from '@domain/records';
import { SpeciesBubble } from '@/components/common/SpeciesBubble';
import { METRICS } from '@/constants';

import { GROUP_TYPE_DETAILS } from '../groupLabels';

export function GroupTypeAvatar({
  type,
  size = METRICS.avatar,
}: {
  type: GroupType;
  size?: number;
}): ReactNode {
  const { species, color } = GROUP_TYPE_DETAILS[type];
  return <SpeciesBubble species={species} color={color} size={size} />;
}
