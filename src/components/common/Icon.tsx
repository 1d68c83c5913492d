import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants';
import { METRICS, PALETTE } from '@/constants';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = METRICS.icon, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={PALETTE[color]} aria-hidden />;
}
