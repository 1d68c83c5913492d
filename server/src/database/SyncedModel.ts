import type {
  CreationOptional,
  InferAttributes,
  InferCreationAttributes,
  ModelAttributeColumnOptions,
} from 'sequelize';
import { DataTypes, Model } from 'sequelize';

/** The base of every model whose table has `enable_sync`. A trigger sets `syncVersion`. */
export abstract class SyncedModel<Self extends Model> extends Model<
  InferAttributes<Self>,
  InferCreationAttributes<Self>
> {
  declare id: CreationOptional<string>;
  declare groupId: string;
  declare syncVersion: CreationOptional<number>;
}

export function defineSyncedColumns(): Record<'id' | 'groupId' | 'syncVersion', ModelAttributeColumnOptions> {
  return {
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    groupId: { type: DataTypes.UUID },
    syncVersion: { type: DataTypes.INTEGER, defaultValue: 0 },
  };
}
