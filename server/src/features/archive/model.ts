import type { CreationOptional, Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';
import type { ArchiveReason } from '../../domain/records/index.ts';

export class ArchivePeriodModel extends SyncedModel<ArchivePeriodModel> {
  declare animalId: string;
  declare startDate: string;
  declare endDate: string | null;
  declare reason: ArchiveReason | null;
  declare note: CreationOptional<string>;
  declare createdAt: CreationOptional<Date>;
  declare archivedBy: string | null;
  declare unarchivedBy: string | null;
}

export function initializeArchivePeriodModel(sequelize: Sequelize): void {
  ArchivePeriodModel.init(
    {
      ...defineSyncedColumns(),
      animalId: DataTypes.UUID,
      startDate: DataTypes.DATEONLY,
      endDate: DataTypes.DATEONLY,
      reason: DataTypes.TEXT,
      note: { type: DataTypes.TEXT, defaultValue: '' },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      archivedBy: DataTypes.UUID,
      unarchivedBy: DataTypes.UUID,
    },
    { sequelize, tableName: 'archive_periods' },
  );
}
