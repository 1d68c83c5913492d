import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { normalizeInviteCode } from '@domain/inviteCodes';
import { LIMITS } from '@domain/limits';
import { BlankState } from '@/components/common/BlankState';
import { useToast } from '@/components/common/ToastContext';
import { TextField } from '@/components/form/TextField';
import { FormFrame } from '@/components/layout/FormFrame';
import { FONTS } from '@/constants';
import { readData } from '@/services/api/client';
import { describeError } from '@/services/api/errorMessages';
import { useSession } from '@/services/session/SessionContext';

import { extractInviteCode } from '../extractInviteCode';
import { ROLE_PHRASES } from '../groupLabels';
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
  const showToast = useToast();
  const enterGroup = useEnterGroup();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinFormSchema),
    defaultValues: { code: '' },
  });
  const { field, fieldState } = useController({ control, name: 'code' });
  const redemption = useMutation({
    async mutationFn(body: { code: string }) {
      const membership = await readData(api.POST('/invites/redeem', { body }));
      await enterGroup(membership);
      const { status, role, groupName } = membership;
      if (status === 'active') showToast({ message: `You're ${ROLE_PHRASES[role]} at ${groupName}` });
    },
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
          message="Type the code, or paste the whole invite that you were sent."
        />
      </View>
      <TextField
        value={field.value}
        onChangeText={(text) => field.onChange(extractInviteCode(text))}
        error={fieldState.error?.message}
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
