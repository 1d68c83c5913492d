import type { CreationOptional, Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';
import type { CompletionStatus } from '../../domain/records/index.ts';

export class CompletionModel extends SyncedModel<CompletionModel> {
  declare animalId: string;
  declare routineId: string | null;
  declare revisionId: string | null;
  declare timeSlotId: string | null;
  declare healthEntryId: string | null;
  declare dueDate: string;
  declare status: CreationOptional<CompletionStatus>;
  declare note: CreationOptional<string>;
  declare checklistDone: CreationOptional<boolean[]>;
  declare completedAt: Date;
  declare completedBy: string | null;
}

export function initializeCompletionModel(sequelize: Sequelize): void {
  CompletionModel.init(
    {
      ...defineSyncedColumns(),
      animalId: DataTypes.UUID,
      routineId: DataTypes.UUID,
      revisionId: DataTypes.UUID,
      timeSlotId: DataTypes.UUID,
      healthEntryId: DataTypes.UUID,
      dueDate: DataTypes.DATEONLY,
      status: { type: DataTypes.TEXT, defaultValue: 'done' },
      note: { type: DataTypes.TEXT, defaultValue: '' },
      checklistDone: { type: DataTypes.ARRAY(DataTypes.BOOLEAN), defaultValue: [] },
      completedAt: DataTypes.DATE,
      completedBy: DataTypes.UUID,
    },
    { sequelize, tableName: 'completions' },
  );
}
