import { LIMITS } from '@domain/limits';
import { createTextSchema } from '@/utils/formSchemas';

export const groupNameSchema = createTextSchema(LIMITS.nameLength, 'Give your group a name.');
