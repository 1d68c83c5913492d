import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { BlankState } from '@/components/common/BlankState';

import { ScreenFrame } from './ScreenFrame';
import { StackHeader } from './StackHeader';

type MissingRecordScreenProps = { recordName: string; message?: string };

/** Replaces a screen whose record was deleted, possibly on another phone. */
export function MissingRecordScreen({
  recordName,
  message = 'It has been deleted from the group.',
}: MissingRecordScreenProps): ReactNode {
  const navigation = useNavigation();
  return (
    <ScreenFrame header={<StackHeader />} isScrollable>
      <BlankState
        icon="file-tray-outline"
        tone="neutral"
        title={`This ${recordName} is no longer here`}
        message={message}
        action={{ label: 'Go back', onPress: () => navigation.goBack() }}
      />
    </ScreenFrame>
  );
}
