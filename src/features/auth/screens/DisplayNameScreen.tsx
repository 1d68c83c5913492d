import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FormTextField } from '@/components/form/TextField';
import { describeError } from '@/services/api/errorMessages';
import { useAccount, useSession } from '@/services/session/SessionContext';

import { WelcomeFrame } from '../components/WelcomeFrame';
import { displayNameFormSchema } from '../displayNameForm';

export function DisplayNameScreen(): ReactNode {
  const { engine } = useSession();
  const { user } = useAccount();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(displayNameFormSchema),
    defaultValues: { displayName: user.displayName },
  });
  const update = useMutation({
    mutationFn: (displayName: string) => engine.accountStore.update({ displayName }),
  });
  const submitName = handleSubmit(({ displayName }) => update.mutate(displayName));

  return (
    <WelcomeFrame title="What should we call you?" subtitle="Others see this name beside the care you give.">
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        isLabelHidden
        icon="person-outline"
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => void submitName()}
      />
      {update.error && <Notice tone="danger" message={describeError(update.error)} />}
      <Button label="Continue" isBusy={update.isPending} onPress={() => void submitName()} />
    </WelcomeFrame>
  );
}
