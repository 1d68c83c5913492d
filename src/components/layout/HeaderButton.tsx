import type { ReactNode } from 'react';

import { Button } from '@/components/common/Button';
import type { IconName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { useIsCompact } from '@/utils/useIsCompact';

type HeaderButtonProps = { label: string; icon: IconName; onPress: () => void };

/** A pill beside a tab's title. It shrinks to its icon when the title needs the room. */
export function HeaderButton(props: HeaderButtonProps): ReactNode {
  return useIsCompact() ? <IconButton {...props} /> : <Button {...props} variant="outline" size="pill" />;
}
