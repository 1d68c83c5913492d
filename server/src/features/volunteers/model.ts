import type { CreationOptional, Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';

export class VolunteerNoteModel extends SyncedModel<VolunteerNoteModel> {
  declare volunteerId: string;
  declare authorId: string | null;
  declare text: string;
  declare createdAt: CreationOptional<Date>;
}

export function initializeVolunteerNoteModel(sequelize: Sequelize): void {
  VolunteerNoteModel.init(
    {
      ...defineSyncedColumns(),
      volunteerId: DataTypes.UUID,
      authorId: DataTypes.UUID,
      text: DataTypes.TEXT,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'volunteer_notes' },
  );
}
