import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

import type { ColorName } from '@/constants';
import { COLORS, SIZE } from '@/constants';

export type IconName = keyof typeof Ionicons.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = SIZE.icon, color = 'text' }: IconProps): ReactNode {
  return <Ionicons name={name} size={size} color={COLORS[color]} aria-hidden />;
}
