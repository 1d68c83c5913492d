import type { CreationOptional, Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';
import type { Sex } from '../../domain/records/index.ts';

export class AnimalModel extends SyncedModel<AnimalModel> {
  declare name: string;
  declare species: string;
  declare breed: string | null;
  declare sex: CreationOptional<Sex>;
  declare birthDate: string | null;
  declare tagId: string | null;
  declare location: string | null;
  declare photoIds: CreationOptional<string[]>;
  declare notes: CreationOptional<string>;
  declare createdAt: CreationOptional<Date>;
  declare updatedAt: CreationOptional<Date>;
  declare updatedBy: string | null;
}

export function initializeAnimalModel(sequelize: Sequelize): void {
  AnimalModel.init(
    {
      ...defineSyncedColumns(),
      name: DataTypes.TEXT,
      species: DataTypes.TEXT,
      breed: DataTypes.TEXT,
      sex: { type: DataTypes.TEXT, defaultValue: 'unknown' },
      birthDate: DataTypes.DATEONLY,
      tagId: DataTypes.TEXT,
      location: DataTypes.TEXT,
      photoIds: { type: DataTypes.ARRAY(DataTypes.UUID), defaultValue: [] },
      notes: { type: DataTypes.TEXT, defaultValue: '' },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      updatedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      updatedBy: DataTypes.UUID,
    },
    { sequelize, tableName: 'animals' },
  );
}
