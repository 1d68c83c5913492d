import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { z } from 'zod';

import { GROUP_TYPES } from '@domain/records';
import { CardList } from '@/components/common/Card';
import { ChoiceRow } from '@/components/form/ChoiceRow';
import { FieldFrame } from '@/components/form/FieldFrame';
import { FormTextField } from '@/components/form/TextField';
import { FormFrame } from '@/components/layout/FormFrame';
import { readData } from '@/services/api/client';
import { describeError } from '@/services/api/errorMessages';
import { useDevice } from '@/services/device/DeviceContext';
import { useSession } from '@/services/session/SessionContext';

import { GroupTypeAvatar } from '../components/GroupTypeAvatar';
import { GROUP_TYPE_DETAILS } from '../groupLabels';
import { groupNameSchema } from '../groupNameSchema';
import { useEnterGroup } from '../useEnterGroup';

const groupFormSchema = z.object({
  name: groupNameSchema,
  type: z.enum(GROUP_TYPES),
});

type GroupFormValues = z.infer<typeof groupFormSchema>;

export function CreateGroupScreen(): ReactNode {
  const { api } = useSession();
  const enterGroup = useEnterGroup();
  // One ID for all attempts, so that a retry after a lost response creates no second group.
  const [id] = useState(useDevice().createId);
  const { control, handleSubmit, formState } = useForm<GroupFormValues>({
    resolver: zodResolver(groupFormSchema),
    defaultValues: { name: '', type: 'household' },
  });
  const { value: selectedType, onChange: selectType } = useController({ control, name: 'type' }).field;
  const creation = useMutation({
    mutationFn: async (values: GroupFormValues) =>
      enterGroup(await readData(api.POST('/groups', { body: { id, ...values } }))),
  });

  return (
    <FormFrame
      title="New group"
      hasUnsavedChanges={Boolean(formState.dirtyFields.name)}
      errorMessage={creation.error && describeError(creation.error)}
      primaryAction={{
        label: 'Create group',
        onSubmit: handleSubmit((values) => creation.mutateAsync(values)),
      }}
    >
      <FormTextField
        control={control}
        name="name"
        label="Group name"
        placeholder={`e.g. ${GROUP_TYPE_DETAILS[selectedType].exampleName}`}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <FieldFrame label="What kind of group is it?" hint="Only people you invite can see its records.">
        <CardList>
          {GROUP_TYPES.map((type) => (
            <ChoiceRow
              key={type}
              isSelected={type === selectedType}
              title={GROUP_TYPE_DETAILS[type].label}
              subtitle={GROUP_TYPE_DETAILS[type].description}
              leading={<GroupTypeAvatar type={type} />}
              onPress={() => selectType(type)}
            />
          ))}
        </CardList>
      </FieldFrame>
    </FormFrame>
  );
}
