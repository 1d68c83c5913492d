import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { LoadingScreen } from '@/components/layout/LoadingScreen';
import { MissingRecordScreen } from '@/components/layout/MissingRecordScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { useAreRecordsLoaded, useGroupRecords } from '@/services/sync/hooks';

import { NoteCard } from '../components/NoteCard';
import { ShiftActionButton } from '../components/ShiftActionButton';
import { ShiftChecklist } from '../components/ShiftChecklist';
import { ShiftMenu } from '../components/ShiftMenu';
import { ShiftSummary } from '../components/ShiftSummary';
import { ShiftTeam } from '../components/ShiftTeam';
import { useShiftContext } from '../hooks/useShiftContext';
import { findRoster } from '../services/rosters';
import { CANCELLATION_CLOSED_MESSAGE } from '../services/shiftErrors';
import { getShiftAction, isCancellationClosed } from '../services/shiftState';

export function ShiftDetailScreen({ route }: StaticScreenProps<{ shiftId: string }>): ReactNode {
  const roster = findRoster(useGroupRecords(), route.params.shiftId);
  const context = useShiftContext();
  const areRecordsLoaded = useAreRecordsLoaded();
  if (!roster) return areRecordsLoaded ? <MissingRecordScreen recordName="shift" /> : <LoadingScreen />;

  return (
    <ScreenFrame
      isScrollable
      header={
        <StackHeader
          title="Shift"
          action={context.canCoordinate && <ShiftMenu roster={roster} now={context.now} />}
        />
      }
      footer={
        getShiftAction(roster, context) && (
          <ShiftActionButton roster={roster} context={context} size="large" />
        )
      }
    >
      <ShiftSummary roster={roster} context={context} />
      {roster.shift.cancelledAt && (
        <Notice
          icon="close-circle-outline"
          tone="neutral"
          message="A coordinator has cancelled this shift. Nobody needs to come in."
        />
      )}
      {isCancellationClosed(roster, context) && (
        <Notice icon="time-outline" tone="action" message={CANCELLATION_CLOSED_MESSAGE} />
      )}
      <NoteCard label="Good to know" text={roster.shift.notes} />
      <ShiftTeam roster={roster} context={context} />
      <ShiftChecklist roster={roster} context={context} />
    </ScreenFrame>
  );
}
