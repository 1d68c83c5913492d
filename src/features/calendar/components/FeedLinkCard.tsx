import { setStringAsync } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useState } from 'react';

import { CardList } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { useToast } from '@/components/common/ToastContext';
import { ConfirmSheet } from '@/components/modal/ConfirmSheet';
import { describeError } from '@/services/api/errorMessages';

import { useFeedUrlRegeneration } from '../useFeedUrl';

function RegenerateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const showToast = useToast();
  const regeneration = useFeedUrlRegeneration();

  function handleSuccess(): void {
    onClose();
    showToast({ message: 'New link ready. Subscribe again with it.' });
  }

  return (
    <ConfirmSheet
      title="Regenerate your link?"
      message="Calendars that use your current link will stop updating. Other members' links keep working."
      confirmLabel="Regenerate"
      isDestructive
      isBusy={regeneration.isPending}
      errorMessage={regeneration.error && describeError(regeneration.error)}
      onConfirm={() => regeneration.mutate(undefined, { onSuccess: handleSuccess })}
      onClose={onClose}
    />
  );
}

export function FeedLinkCard({ feedUrl }: { feedUrl: string }): ReactNode {
  const showToast = useToast();
  const [isConfirming, setIsConfirming] = useState(false);

  async function copyLink(): Promise<void> {
    await setStringAsync(feedUrl);
    showToast({ message: 'Link copied' });
  }

  return (
    <>
      <CardList>
        <ListRow
          title="Copy link"
          subtitle="Anyone with it can see the schedule"
          leading={<IconCircle icon="copy-outline" />}
          onPress={() => void copyLink()}
        />
        <ListRow
          title="Regenerate link"
          subtitle="Stops the old link from working"
          leading={<IconCircle icon="refresh" tone="warning" />}
          onPress={() => setIsConfirming(true)}
        />
      </CardList>
      {isConfirming && <RegenerateSheet onClose={() => setIsConfirming(false)} />}
    </>
  );
}
