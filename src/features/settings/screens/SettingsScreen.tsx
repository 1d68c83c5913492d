import type { ReactNode } from 'react';

import { TabScreenFrame } from '@/features/groups/components/TabScreenFrame';
import { ReminderSettings } from '@/features/reminders/components/ReminderSettings';

import { AccountSections } from '../components/AccountSections';
import { GroupSection } from '../components/GroupSection';
import { ManageGroupSection } from '../components/ManageGroupSection';
import { ProfileCard } from '../components/ProfileCard';

export function SettingsScreen(): ReactNode {
  return (
    <TabScreenFrame title="Settings" isScrollable needsRecords={false}>
      <ProfileCard />
      <GroupSection />
      <ReminderSettings />
      <ManageGroupSection />
      <AccountSections />
    </TabScreenFrame>
  );
}
