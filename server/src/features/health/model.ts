import type { CreationOptional, Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';
import type { HealthEntryType } from '../../domain/records/index.ts';

export class HealthEntryModel extends SyncedModel<HealthEntryModel> {
  declare animalId: string;
  declare type: HealthEntryType;
  declare date: string;
  declare title: CreationOptional<string>;
  declare dose: string | null;
  declare weightKg: number | null;
  declare nextDueDate: string | null;
  declare vetName: string | null;
  declare notes: CreationOptional<string>;
  declare createdAt: CreationOptional<Date>;
  declare createdBy: string | null;
}

export function initializeHealthEntryModel(sequelize: Sequelize): void {
  HealthEntryModel.init(
    {
      ...defineSyncedColumns(),
      animalId: DataTypes.UUID,
      type: DataTypes.TEXT,
      date: DataTypes.DATEONLY,
      title: { type: DataTypes.TEXT, defaultValue: '' },
      dose: DataTypes.TEXT,
      weightKg: DataTypes.DOUBLE,
      nextDueDate: DataTypes.DATEONLY,
      vetName: DataTypes.TEXT,
      notes: { type: DataTypes.TEXT, defaultValue: '' },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      createdBy: DataTypes.UUID,
    },
    { sequelize, tableName: 'health_entries' },
  );
}
