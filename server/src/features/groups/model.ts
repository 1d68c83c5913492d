import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';
import { DataTypes, Model } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';
import type { GroupType, MembershipStatus, Role } from '../../domain/records/index.ts';

export class GroupModel extends Model<InferAttributes<GroupModel>, InferCreationAttributes<GroupModel>> {
  declare id: string;
  declare name: string;
  declare type: GroupType;
  declare ownerId: string;
  declare syncVersion: CreationOptional<number>;
  declare syncEpoch: CreationOptional<string>;
  declare createdAt: CreationOptional<Date>;
}

export class MembershipModel extends SyncedModel<MembershipModel> {
  declare userId: string;
  declare role: Role;
  declare status: MembershipStatus;
  declare calendarToken: string | null;
  declare joinedAt: CreationOptional<Date>;
  /** When the user last stopped being an active member. */
  declare leftAt: Date | null;
}

export function initializeGroupModels(sequelize: Sequelize): void {
  GroupModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true },
      name: DataTypes.TEXT,
      type: DataTypes.TEXT,
      ownerId: DataTypes.UUID,
      syncVersion: { type: DataTypes.INTEGER, defaultValue: 1 },
      syncEpoch: { type: DataTypes.UUID, defaultValue: DataTypes.UUIDV4 },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'groups' },
  );
  MembershipModel.init(
    {
      ...defineSyncedColumns(),
      userId: DataTypes.UUID,
      role: DataTypes.TEXT,
      status: DataTypes.TEXT,
      calendarToken: DataTypes.TEXT,
      joinedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      leftAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'memberships' },
  );
}
