import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { normalizeInviteCode } from '@domain/inviteCodes';
import { LIMITS } from '@domain/limits';
import { BlankState } from '@/components/common/BlankState';
import { FormTextField } from '@/components/form/TextField';
import { FormFrame } from '@/components/layout/FormFrame';
import { FONTS } from '@/constants';
import { readData } from '@/services/api/client';
import { describeError } from '@/services/api/errorMessages';
import { useSession } from '@/services/session/SessionContext';

import { useEnterGroup } from '../useEnterGroup';

const joinFormSchema = z.object({
  code: z
    .string()
    .overwrite(normalizeInviteCode)
    .length(LIMITS.inviteCodeLength, `An invite code has ${LIMITS.inviteCodeLength} letters and digits.`),
});

const ERROR_MESSAGES = {
  offline: 'Connect to join a group.',
  invite_not_found: "That code doesn't match an invite. Check each character, or ask for a new code.",
  invite_used: 'That code has already been used. Ask for a new one.',
  invite_expired: 'That code has expired. Ask for a new one.',
};

export function JoinGroupScreen(): ReactNode {
  const { api } = useSession();
  const enterGroup = useEnterGroup();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: '' },
  });
  const redemption = useMutation({
    mutationFn: async (body: { code: string }) =>
      enterGroup(await readData(api.POST('/invites/redeem', { body }))),
    onError: (error) => setError('code', { message: describeError(error, ERROR_MESSAGES) }),
  });

  return (
    <FormFrame
      title="Join a group"
      hasUnsavedChanges={false}
      primaryAction={{
        label: 'Join group',
        onSubmit: handleSubmit((values) => redemption.mutateAsync(values)),
      }}
    >
      <View>
        <BlankState
          icon="key-outline"
          title="Enter your invite code"
          message="The group's owner or coordinator can send you one."
        />
      </View>
      <FormTextField
        control={control}
        name="code"
        label="Invite code"
        isLabelHidden
        placeholder="ABCD-2345"
        autoCapitalize="characters"
        autoCorrect={false}
        autoFocus
        returnKeyType="done"
        maxFontSizeMultiplier={1.2}
        inputStyle={styles.code}
      />
    </FormFrame>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS.bold, fontSize: 22, letterSpacing: 3, textAlign: 'center' },
});
