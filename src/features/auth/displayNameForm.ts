import { z } from 'zod';

import { LIMITS } from '@domain/limits';
import { createTextSchema } from '@/utils/formSchemas';

export const displayNameFormSchema = z.object({
  displayName: createTextSchema(LIMITS.nameLength, 'Enter your name.'),
});
