import type { Sequelize } from 'sequelize';

import { initializeAnimalModel } from '../features/animals/model.ts';
import { initializeArchivePeriodModel } from '../features/archive/model.ts';
import { initializeAssistantModels } from '../features/assistant/model.ts';
import { initializeAuthModels } from '../features/auth/model.ts';
import { initializeCompletionModel } from '../features/completions/model.ts';
import { initializeDocumentModel } from '../features/documents/model.ts';
import { initializeGroupModels } from '../features/groups/model.ts';
import { initializeHealthEntryModel } from '../features/health/model.ts';
import { initializeInviteModel } from '../features/invites/model.ts';
import { initializeAnimalNoteModel } from '../features/notes/model.ts';
import { initializePushMessageModel } from '../features/push/model.ts';
import { initializeRoutineModels } from '../features/routines/model.ts';
import { initializeShiftModels } from '../features/shifts/model.ts';
import { initializeSyncModels } from '../features/sync/model.ts';
import { initializeUserModel } from '../features/users/model.ts';
import { initializeVolunteerNoteModel } from '../features/volunteers/model.ts';

/** The migrations define the tables and constraints; the models only map their columns. */
export function initializeModels(sequelize: Sequelize): void {
  initializeUserModel(sequelize);
  initializeAuthModels(sequelize);
  initializeGroupModels(sequelize);
  initializeInviteModel(sequelize);
  initializeSyncModels(sequelize);
  initializeAnimalModel(sequelize);
  initializeArchivePeriodModel(sequelize);
  initializeAnimalNoteModel(sequelize);
  initializeHealthEntryModel(sequelize);
  initializeDocumentModel(sequelize);
  initializeRoutineModels(sequelize);
  initializeCompletionModel(sequelize);
  initializeShiftModels(sequelize);
  initializeVolunteerNoteModel(sequelize);
  initializePushMessageModel(sequelize);
  initializeAssistantModels(sequelize);
}
