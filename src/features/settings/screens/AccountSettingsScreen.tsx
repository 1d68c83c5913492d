import type { ReactNode } from 'react';

import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';

import { AccountSections } from '../components/AccountSections';
import { ProfileCard } from '../components/ProfileCard';

export function AccountSettingsScreen(): ReactNode {
  return (
    <ScreenFrame header={<StackHeader title="Account" />} isScrollable>
      <ProfileCard />
      <AccountSections />
    </ScreenFrame>
  );
}
