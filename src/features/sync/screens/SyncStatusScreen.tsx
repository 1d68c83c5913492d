import { FlashList } from '@shopify/flash-list';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useState } from 'react';

import { formatCount } from '@domain/text';
import { Button } from '@/components/common/Button';
import { CardSegment } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { useToast } from '@/components/common/ToastContext';
import { ScreenFrame, screenStyles } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { useSession } from '@/services/session/SessionContext';
import type { QueuedWrite } from '@/services/sync/queuedWrite';

import { FailureCard } from '../components/FailureCard';
import { PendingWriteRow } from '../components/PendingWriteRow';
import { SyncStatusCard } from '../components/SyncStatusCard';
import { useSyncStatus } from '../hooks/useSyncStatus';
import type { Failure, SyncStatus } from '../services/syncLabels';

type Row =
  | { type: 'failuresTitle' | 'discardAll' | 'pendingTitle'; key: string }
  | { type: 'failure'; key: string; failure: Failure }
  | { type: 'pending'; key: string; write: QueuedWrite };

function listRows({ failures, pendingWrites }: SyncStatus): Row[] {
  const rows: Row[] = [];
  if (failures.length > 0) rows.push({ type: 'failuresTitle', key: 'failuresTitle' });
  for (const failure of failures) rows.push({ type: 'failure', key: failure.id, failure });
  if (failures.length > 1) rows.push({ type: 'discardAll', key: 'discardAll' });
  if (pendingWrites.length > 0) rows.push({ type: 'pendingTitle', key: 'pendingTitle' });
  for (const write of pendingWrites) rows.push({ type: 'pending', key: write.id, write });
  return rows;
}

export function SyncStatusScreen(): ReactNode {
  const { engine } = useSession();
  const status = useSyncStatus();
  const showToast = useToast();
  const [discardIds, setDiscardIds] = useState<string[] | null>(null);
  const { failures, pendingWrites } = status;
  const failureIds = failures.map(({ id }) => id);
  const retry = useMutation({
    mutationFn: (ids: string[]) => engine.retryWrites(ids),
    onError: () => showToast({ message: "Couldn't retry. This phone's storage may be full." }),
  });
  const discard = useMutation({
    mutationFn: (ids: string[]) => engine.queue.remove(ids),
    onSuccess: () => setDiscardIds(null),
  });

  function renderRow({ item }: { item: Row }): ReactElement {
    switch (item.type) {
      case 'failuresTitle': {
        const action = { label: 'Retry all', onPress: () => retry.mutate(failureIds) };
        return (
          <SectionTitle
            title={`Couldn't save · ${failures.length}`}
            color="danger"
            action={failures.length > 1 ? action : undefined}
          />
        );
      }
      case 'failure':
        return (
          <FailureCard
            failure={item.failure}
            onRetry={() => retry.mutate([item.failure.id])}
            onDiscard={() => setDiscardIds([item.failure.id])}
          />
        );
      case 'discardAll':
        return <Button label="Discard all" variant="dangerSoft" onPress={() => setDiscardIds(failureIds)} />;
      case 'pendingTitle':
        return <SectionTitle title={`Waiting to send · ${pendingWrites.length}`} />;
      case 'pending':
        return (
          <CardSegment isFirst={item.write === pendingWrites[0]} isLast={item.write === pendingWrites.at(-1)}>
            <PendingWriteRow write={item.write} />
          </CardSegment>
        );
    }
  }

  return (
    <ScreenFrame header={<StackHeader title="Sync" />}>
      <FlashList
        data={listRows(status)}
        keyExtractor={({ key }) => key}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        ListHeaderComponent={<SyncStatusCard status={status} />}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={screenStyles.listContent}
      />
      {discardIds && (
        <ConfirmSheet
          title={`Discard ${formatCount(discardIds.length, 'change')}?`}
          message="What you discard is deleted from this phone and never sent. Copy any text that you want to keep first."
          confirmLabel="Discard"
          cancelLabel="Keep"
          isDestructive
          isBusy={discard.isPending}
          errorMessage={discard.isError ? "Couldn't discard. Please try again." : null}
          onConfirm={() => discard.mutate(discardIds)}
          onClose={() => setDiscardIds(null)}
        />
      )}
    </ScreenFrame>
  );
}
