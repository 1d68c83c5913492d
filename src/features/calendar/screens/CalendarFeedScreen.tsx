import type { ReactNode } from 'react';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';

import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { ListSkeleton } from '@/components/common/ListSkeleton';
import { Notice } from '@/components/common/Notice';
import { PillTabs } from '@/components/common/PillTabs';
import { StepList } from '@/components/common/StepList';
import { useToast } from '@/components/common/ToastContext';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { StackHeader } from '@/components/layout/StackHeader';
import { describeError } from '@/services/api/errorMessages';
import { useGroup } from '@/services/session/GroupContext';

import type { CalendarAppId } from '../calendarApps';
import { CALENDAR_APPS } from '../calendarApps';
import { FeedLinkCard } from '../components/FeedLinkCard';
import { FeedSummaryCard } from '../components/FeedSummaryCard';
import { useFeedUrl } from '../useFeedUrl';

const APP_OPTIONS = (Object.keys(CALENDAR_APPS) as CalendarAppId[]).map((value) => ({
  value,
  label: CALENDAR_APPS[value].label,
}));

export function CalendarFeedScreen(): ReactNode {
  const { groupName } = useGroup();
  const showToast = useToast();
  const { data: feedUrl, error, refetch } = useFeedUrl();
  const [appId, setAppId] = useState<CalendarAppId>(Platform.OS === 'android' ? 'google' : 'apple');
  const { subscribeLabel, steps, refreshNote, getSubscribeUrl } = CALENDAR_APPS[appId];
  const header = <StackHeader title="Calendar" />;

  if (!feedUrl) {
    return (
      <ScreenFrame header={header} isScrollable>
        <FeedSummaryCard />
        {error ? (
          <BlankState
            icon="cloud-offline-outline"
            title="Couldn't get your link"
            message={describeError(error)}
            action={{ label: 'Try again', onPress: () => void refetch() }}
          />
        ) : (
          <ListSkeleton rowCount={2} />
        )}
      </ScreenFrame>
    );
  }

  const openCalendarApp = (): void =>
    void Linking.openURL(getSubscribeUrl(feedUrl, groupName)).catch(() =>
      showToast({ message: "That app didn't open. Copy the link and follow the steps." }),
    );

  return (
    <ScreenFrame
      header={header}
      footer={<Button label={subscribeLabel} onPress={openCalendarApp} />}
      isScrollable
    >
      <FeedSummaryCard />
      <PillTabs options={APP_OPTIONS} value={appId} onChange={setAppId} />
      <StepList label="Tap Subscribe below, or add it yourself" steps={steps} />
      <FeedLinkCard feedUrl={feedUrl} />
      <Notice icon="time-outline" message={`${refreshNote} Check Today before you give a dose.`} />
    </ScreenFrame>
  );
}
