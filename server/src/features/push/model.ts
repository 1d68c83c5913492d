import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';
import { DataTypes, Model } from 'sequelize';

export class PushMessageModel extends Model<
  InferAttributes<PushMessageModel>,
  InferCreationAttributes<PushMessageModel>
> {
  declare id: CreationOptional<string>;
  declare userId: string;
  declare title: string;
  declare body: string;
  declare deliverAt: Date;
  declare groupId: string | null;
  declare shiftId: string | null;
}

export function initializePushMessageModel(sequelize: Sequelize): void {
  PushMessageModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      userId: DataTypes.UUID,
      title: DataTypes.TEXT,
      body: DataTypes.TEXT,
      deliverAt: DataTypes.DATE,
      groupId: DataTypes.UUID,
      shiftId: DataTypes.UUID,
    },
    { sequelize, tableName: 'push_messages' },
  );
}
