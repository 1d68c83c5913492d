import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { StyledText } from '@/components/common/StyledText';
import { Touchable } from '@/components/common/Touchable';
import { METRICS, PALETTE, RADII, SPACE } from '@/constants';
import { countApplicants } from '@/features/members/services/memberList';
import { useGroupRecords } from '@/services/sync/hooks';

/** Opens Volunteers, and shows how many applicants are waiting. */
export function VolunteersButton(): ReactNode {
  const navigation = useNavigation();
  const applicantCount = countApplicants(useGroupRecords().memberships);
  return (
    <Touchable
      aria-label={applicantCount > 0 ? `Volunteers, ${applicantCount} waiting for approval` : 'Volunteers'}
      onPress={() => navigation.navigate('Volunteers')}
      style={styles.target}
    >
      <View style={styles.surface}>
        <Icon name="people-outline" />
      </View>
      {applicantCount > 0 && (
        <View style={styles.badge}>
          <StyledText variant="badge" color="textOnAction" isCentered maxFontSizeMultiplier={1.2}>
            {applicantCount}
          </StyledText>
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', marginRight: SPACE.xs },
  surface: {
    width: METRICS.chip,
    height: METRICS.chip,
    borderWidth: 1,
    borderColor: PALETTE.inputBorder,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.card,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -SPACE.xxs,
    right: -SPACE.xxs,
    minWidth: 18,
    paddingHorizontal: SPACE.xs,
    borderRadius: RADII.full,
    backgroundColor: PALETTE.danger,
  },
});
