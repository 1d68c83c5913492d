import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { listManageableRoles } from '@domain/permissions';
import { Card } from '@/components/common/Card';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';
import { useGroup } from '@/services/session/GroupContext';

import { ROLE_DESCRIPTIONS } from '../services/memberLabels';
import { RoleBadge } from './RoleBadge';

export function RoleGuide(): ReactNode {
  const { groupType } = useGroup();
  const roles = ['owner' as const, ...listManageableRoles('owner', groupType)];
  return (
    <View style={styles.guide}>
      <SectionTitle title="What each role can do" />
      <Card style={styles.card}>
        {roles.map((role) => (
          <View key={role} style={styles.entry}>
            <RoleBadge role={role} />
            <StyledText variant="detail" color="textSecondary">
              {ROLE_DESCRIPTIONS[role]}
            </StyledText>
          </View>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  guide: { paddingTop: SPACE.sm },
  card: { gap: SPACE.md },
  entry: { alignItems: 'flex-start', gap: SPACE.xs },
});
