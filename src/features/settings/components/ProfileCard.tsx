import type { ReactNode } from 'react';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { PALETTE, RADII, SPACE } from '@/constants';
import { displayNameFormSchema } from '@/features/auth/displayNameForm';
import { MemberAvatar } from '@/features/members/components/MemberAvatar';
import { describeError } from '@/services/api/errorMessages';
import { useAccount } from '@/services/session/SessionContext';

import { useAccountUpdate } from '../hooks/useAccountUpdate';
import { NameSheet } from './NameSheet';

function DisplayNameSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { user } = useAccount();
  const update = useAccountUpdate();
  return (
    <NameSheet
      title="Change your name"
      label="Your name"
      hint="Others see this name beside the care you give."
      schema={displayNameFormSchema.shape.displayName}
      currentName={user.displayName}
      isBusy={update.isPending}
      errorMessage={update.error && describeError(update.error)}
      onSave={(displayName) => update.mutate({ displayName }, { onSuccess: onClose })}
      onClose={onClose}
    />
  );
}

export function ProfileCard(): ReactNode {
  const { user } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`Change your name, now ${user.displayName}, ${user.email}`}
        onPress={() => setIsEditing(true)}
      >
        <Card tone="periwinkle" style={styles.card}>
          <View style={styles.avatarRing}>
            <MemberAvatar userId={user.id} displayName={user.displayName} size={54} color="creamStrong" />
          </View>
          <View style={styles.text}>
            <StyledText variant="cardTitle" numberOfLines={2}>
              {user.displayName}
            </StyledText>
            <StyledText variant="detail" numberOfLines={1} ellipsizeMode="middle" maxFontSizeMultiplier={1.4}>
              {user.email}
            </StyledText>
          </View>
          <Icon name="create-outline" size={22} color="action" />
        </Card>
      </Touchable>
      {isEditing && <DisplayNameSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  avatarRing: { padding: 3, borderRadius: RADII.full, backgroundColor: PALETTE.card },
  text: { flex: 1 },
});
