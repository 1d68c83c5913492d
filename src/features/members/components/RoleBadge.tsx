import type { ReactNode } from 'react';

import type { Role } from '@domain/records';
import { Badge } from '@/components/common/Badge';
import type { Tone } from '@/constants';
import { ROLE_LABELS } from '@/features/groups/groupLabels';

const ROLE_TONES: Record<Role, Tone> = {
  owner: 'warning',
  coordinator: 'medication',
  editor: 'action',
  viewer: 'neutral',
  volunteer: 'success',
};

export function RoleBadge({ role }: { role: Role }): ReactNode {
  return <Badge label={ROLE_LABELS[role]} tone={ROLE_TONES[role]} />;
}
