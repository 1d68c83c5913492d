import type { ReactNode } from 'react';

import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import type { QueuedWrite } from '@/services/sync/queuedWrite';

import { useOriginText } from '../hooks/useOriginText';

export function PendingWriteRow({ write: { summary, origin } }: { write: QueuedWrite }): ReactNode {
  const originText = useOriginText(origin);
  return (
    <ListRow
      title={summary.title}
      subtitle={[originText, summary.text].filter(Boolean).join('\n')}
      leading={<IconCircle icon="cloud-upload-outline" tone="warning" />}
    />
  );
}
