import { FlashList } from '@shopify/flash-list';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatInviteCode, INVITE_LIFETIME_DAYS } from '@domain/inviteCodes';
import { BlankState } from '@/components/common/BlankState';
import { CardSegment } from '@/components/common/Card';
import { IconCircle } from '@/components/common/IconCircle';
import { ListRow } from '@/components/common/ListRow';
import { LoadingState } from '@/components/layout/LoadingScreen';
import { METRICS, SPACE } from '@/constants';
import { describeError } from '@/services/api/errorMessages';
import { useLocalDay } from '@/services/device/ClockContext';

import type { Invite } from '../services/memberLabels';
import { describeExpiry } from '../services/memberLabels';
import { RoleBadge } from './RoleBadge';

type InviteListProps = { query: UseQueryResult<Invite[]>; onSelect: (invite: Invite) => void };

export function InviteList({ query, onSelect }: InviteListProps): ReactNode {
  const { today, timezone } = useLocalDay();
  const invites = query.data ?? [];
  const failure = query.error && {
    title: "Couldn't load invites",
    message: describeError(query.error),
    onRetry: () => void query.refetch(),
  };
  const placeholder = query.data ? (
    <BlankState
      title="No open invites"
      message={`A code that you create stays here for ${INVITE_LIFETIME_DAYS} days, or until it's used.`}
      species={['Sheep', 'Dog']}
    />
  ) : (
    <LoadingState failure={failure ?? undefined} />
  );

  return (
    <FlashList
      data={invites}
      keyExtractor={({ id }) => id}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.list}
      ListEmptyComponent={placeholder}
      renderItem={({ item: invite, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === invites.length - 1}>
          <ListRow
            title={formatInviteCode(invite.code)}
            subtitle={describeExpiry(invite, today, timezone)}
            leading={<IconCircle icon="key-outline" size={METRICS.avatar} />}
            badge={<RoleBadge role={invite.role} />}
            hasChevron
            onPress={() => onSelect(invite)}
          />
        </CardSegment>
      )}
    />
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: SPACE.xl } });
