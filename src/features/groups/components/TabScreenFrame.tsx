import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { LoadingState } from '@/components/layout/LoadingScreen';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useGroup } from '@/services/session/GroupContext';
import { useSession } from '@/services/session/SessionContext';
import { useAreRecordsLoaded, useIsOffline } from '@/services/sync/hooks';

import { GroupSwitcherSheet } from './GroupSwitcherSheet';

type TabScreenFrameProps = {
  title: string;
  actions?: ReactNode;
  footer?: ReactNode;
  isScrollable?: boolean;
  /** By default, `children` mount only once the group's records have loaded. */
  needsRecords?: boolean;
  /** Shown until then. The default is a list's. */
  skeleton?: ReactNode;
  children: ReactNode;
};

/** The frame of every tab: the group switcher, the title, the sync banner, and the first-load states. */
export function TabScreenFrame({
  title,
  actions,
  footer,
  isScrollable,
  needsRecords = true,
  skeleton,
  children,
}: TabScreenFrameProps): ReactNode {
  const { groupName } = useGroup();
  const { engine } = useSession();
  const isReady = useAreRecordsLoaded() || !needsRecords;
  const isOffline = useIsOffline();
  const [isSwitching, setIsSwitching] = useState(false);
  const failure = {
    title: `Couldn't load ${groupName}`,
    message: 'Connect once, and it will be here without signal too.',
    onRetry: () => engine.start(),
  };

  const header = (
    <View style={styles.header}>
      <View style={styles.titleRow}>
        <Touchable
          aria-label={`Switch group, now ${groupName}`}
          onPress={() => setIsSwitching(true)}
          style={styles.titles}
        >
          <View style={styles.groupName}>
            <StyledText
              variant="controlStrong"
              color="action"
              numberOfLines={1}
              maxFontSizeMultiplier={1.4}
              style={styles.shrinking}
            >
              {groupName}
            </StyledText>
            <Icon name="chevron-down" size={15} color="action" />
          </View>
          <StyledText role="heading" variant="screenTitle" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {title}
          </StyledText>
        </Touchable>
        {isReady && <View style={styles.actions}>{actions}</View>}
      </View>
      <SyncBanner />
      {isSwitching && <GroupSwitcherSheet onClose={() => setIsSwitching(false)} />}
    </View>
  );

  return (
    <ScreenFrame
      isTabScreen
      header={header}
      footer={isReady && footer}
      isScrollable={isScrollable || !isReady}
    >
      {isReady ? children : <LoadingState failure={isOffline ? failure : undefined} skeleton={skeleton} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACE.screen,
    paddingTop: SPACE.sm,
    paddingBottom: SPACE.xs,
    gap: SPACE.sm,
  },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACE.xs },
  titles: { flexShrink: 1 },
  groupName: { flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
  shrinking: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center' },
});
