import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatCount } from '@domain/text';
import { Button } from '@/components/common/Button';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Notice } from '@/components/common/Notice';
import { PillTabs } from '@/components/common/PillTabs';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { SPACE } from '@/constants';
import { useAreRecordsLoaded, useGroupRecords, useIsOffline } from '@/services/sync/hooks';

import { InviteList } from '../components/InviteList';
import { InviteSheet } from '../components/InviteSheet';
import { MembersTab } from '../components/MembersTab';
import { useInvites } from '../hooks/useInvites';
import type { Invite } from '../services/memberLabels';
import { countApplicants, listActiveMembers } from '../services/memberList';

const appendCount = (label: string, count?: number): string => (count ? `${label} ${count}` : label);

export function MembersScreen(): ReactNode {
  const navigation = useNavigation();
  const { memberships } = useGroupRecords();
  const areRecordsLoaded = useAreRecordsLoaded();
  const isOffline = useIsOffline();
  const invitesQuery = useInvites();
  const [tab, setTab] = useState<'members' | 'invites'>('members');
  const [inviteSheet, setInviteSheet] = useState<{ invite?: Invite } | null>(null);
  const members = listActiveMembers(memberships);
  const applicantCount = countApplicants(memberships);

  const footer = (
    <Button label="Invite someone" icon="person-add-outline" onPress={() => setInviteSheet({})} />
  );
  return (
    <ScreenFrame header={<StackHeader title="Members" />} footer={footer}>
      <View style={styles.body}>
        <PillTabs
          options={[
            { value: 'members', label: appendCount('People', members.length) },
            { value: 'invites', label: appendCount('Invites', invitesQuery.data?.length) },
          ]}
          value={tab}
          onChange={setTab}
        />
        {tab === 'members' && isOffline && (
          <Notice icon="cloud-offline-outline" message="Offline. Connect to change members." />
        )}
        {tab === 'members' && !isOffline && applicantCount > 0 && (
          <Notice
            icon="hourglass-outline"
            message={`${formatCount(applicantCount, 'volunteer is', 'volunteers are')} waiting for approval`}
            onPress={() => navigation.navigate('Volunteers')}
          />
        )}
        {tab === 'members' && (areRecordsLoaded ? <MembersTab members={members} /> : <ListSkeleton />)}
        {tab === 'invites' && (
          <InviteList query={invitesQuery} onSelect={(invite) => setInviteSheet({ invite })} />
        )}
      </View>
      {inviteSheet && (
        <InviteSheet
          initialInvite={inviteSheet.invite}
          onCreate={() => setTab('invites')}
          onClose={() => setInviteSheet(null)}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACE.md, paddingHorizontal: SPACE.screen, paddingTop: SPACE.xs },
});
