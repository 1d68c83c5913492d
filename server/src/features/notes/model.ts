import type { CreationOptional, Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';

export class AnimalNoteModel extends SyncedModel<AnimalNoteModel> {
  declare animalId: string;
  declare date: string;
  declare text: string;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
  declare createdBy: string | null;
}

export function initializeAnimalNoteModel(sequelize: Sequelize): void {
  AnimalNoteModel.init(
    {
      ...defineSyncedColumns(),
      animalId: DataTypes.UUID,
      date: DataTypes.DATEONLY,
      text: DataTypes.TEXT,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      updatedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      createdBy: DataTypes.UUID,
    },
    { sequelize, tableName: 'animal_notes' },
  );
}
