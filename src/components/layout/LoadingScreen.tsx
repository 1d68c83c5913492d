import type { ReactNode } from 'react';

import { BlankState } from '@/components/common/BlankState';
import { ListSkeleton } from '@/components/common/ListSkeleton';

import { ScreenFrame } from './ScreenFrame';

type LoadFailure = { title: string; message: string; onRetry: () => void };

type LoadingStateProps = { failure?: LoadFailure; skeleton?: ReactNode };

export function LoadingState({ failure, skeleton = <ListSkeleton /> }: LoadingStateProps): ReactNode {
  if (!failure) return skeleton;
  return (
    <BlankState
      icon="cloud-offline-outline"
      tone="warning"
      title={failure.title}
      message={failure.message}
      action={{ label: 'Try again', onPress: failure.onRetry }}
    />
  );
}

/** Shown before any screen can be. */
export function LoadingScreen({ failure }: { failure?: LoadFailure }): ReactNode {
  return (
    <ScreenFrame header={null} isScrollable>
      <LoadingState failure={failure} />
    </ScreenFrame>
  );
}
