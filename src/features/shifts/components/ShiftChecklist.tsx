import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CUTOFF_HOURS } from '@domain/shifts';
import { SectionTitle } from '@/components/common/SectionTitle';
import { StepList } from '@/components/common/StepList';
import { StyledText } from '@/components/common/StyledText';
import { SPACE } from '@/constants';

import type { Roster } from '../services/rosters';
import { findUserSignup } from '../services/rosters';
import type { ShiftContext } from '../services/shiftState';
import { getShiftAction } from '../services/shiftState';
import { NoteCard } from './NoteCard';

/** The user's own submission if there is one, and otherwise the shift's steps. */
export function ShiftChecklist({ roster, context }: { roster: Roster; context: ShiftContext }): ReactNode {
  const navigation = useNavigation();
  const signup = findUserSignup(roster, context.userId);

  if (signup?.submittedAt) {
    const editAction = {
      label: 'Edit',
      onPress: () => navigation.navigate('ShiftRun', { signupId: signup.id }),
    };
    return (
      <View>
        <SectionTitle title="What you submitted" action={context.canJoin ? editAction : undefined} />
        <View style={styles.content}>
          <StepList steps={signup.submittedChecklist} checklistDone={signup.checklistDone} />
          <NoteCard label="Your note" text={signup.note} />
        </View>
      </View>
    );
  }
  if (roster.shift.checklist.length === 0) return null;
  return (
    <View>
      <SectionTitle title="Checklist" />
      <View style={styles.content}>
        <StepList steps={roster.shift.checklist} />
        {getShiftAction(roster, context) === 'cancel' && (
          <StyledText variant="detail" color="textSecondary" isCentered>
            {`You can tick these off from ${CUTOFF_HOURS} hours before the start.`}
          </StyledText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACE.md } });
