import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';
import { DataTypes, Model } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';

export class TombstoneModel extends SyncedModel<TombstoneModel> {
  declare recordType: string;
}

export class IdempotencyKeyModel extends Model<
  InferAttributes<IdempotencyKeyModel>,
  InferCreationAttributes<IdempotencyKeyModel>
> {
  declare userId: string;
  declare key: string;
  declare groupId: string;
  declare requestHash: string;
  declare result: object;
  declare createdAt: CreationOptional<Date>;
}

export function initializeSyncModels(sequelize: Sequelize): void {
  TombstoneModel.init(
    {
      ...defineSyncedColumns(),
      recordType: DataTypes.TEXT,
    },
    { sequelize, tableName: 'tombstones' },
  );
  IdempotencyKeyModel.init(
    {
      userId: { type: DataTypes.UUID, primaryKey: true },
      key: { type: DataTypes.UUID, primaryKey: true },
      groupId: DataTypes.UUID,
      requestHash: DataTypes.TEXT,
      result: DataTypes.JSONB,
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'idempotency_keys' },
  );
}
