import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlankState } from '@/components/common/BlankState';
import { Button } from '@/components/common/Button';
import { IconButton } from '@/components/common/IconButton';
import { StyledText } from '@/components/common/StyledText';
import { ScreenFrame } from '@/components/layout/ScreenFrame';
import { SPACE } from '@/constants';
import { SyncBanner } from '@/features/sync/components/SyncBanner';
import { useAccount, useSession } from '@/services/session/SessionContext';

import { GroupList } from '../components/GroupList';

export function GroupPickerScreen(): ReactNode {
  const navigation = useNavigation();
  const { engine } = useSession();
  const { user, memberships } = useAccount();

  const header = (
    <View style={styles.header}>
      <View style={styles.titles}>
        <StyledText variant="controlStrong" color="textSecondary" numberOfLines={1}>
          Hello, {user.displayName}
        </StyledText>
        <StyledText role="heading" variant="screenTitle" maxFontSizeMultiplier={1.3}>
          Your groups
        </StyledText>
      </View>
      <IconButton
        icon="person-circle-outline"
        label="Account"
        size={30}
        onPress={() => navigation.navigate('AccountSettings')}
      />
    </View>
  );
  const footer = (
    <View style={styles.footer}>
      <Button label="Create a group" icon="add" onPress={() => navigation.navigate('CreateGroup')} />
      <Button
        label="Join with a code"
        icon="key-outline"
        variant="secondary"
        onPress={() => navigation.navigate('JoinGroup')}
      />
    </View>
  );

  return (
    <ScreenFrame header={header} footer={footer} isScrollable>
      <SyncBanner />
      {memberships.length > 0 ? (
        <GroupList onSelect={(groupId) => void engine.selectGroup(groupId)} />
      ) : (
        <BlankState
          title="Welcome to Tendfold"
          message="Create your first group or join with a code."
          species={['Goat', 'Cat']}
        />
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACE.screen,
    paddingVertical: SPACE.sm,
  },
  titles: { flex: 1 },
  footer: { gap: SPACE.sm },
});
