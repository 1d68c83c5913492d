import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';
import { DataTypes, Model } from 'sequelize';

import type { Role } from '../../domain/records/index.ts';

export class InviteModel extends Model<InferAttributes<InviteModel>, InferCreationAttributes<InviteModel>> {
  declare id: CreationOptional<string>;
  declare groupId: string;
  declare code: string;
  declare role: Role;
  declare expiresAt: Date;
  declare createdBy: string | null;
  declare usedBy: string | null;
  declare usedAt: Date | null;
}

export function initializeInviteModel(sequelize: Sequelize): void {
  InviteModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      groupId: DataTypes.UUID,
      code: DataTypes.TEXT,
      role: DataTypes.TEXT,
      expiresAt: DataTypes.DATE,
      createdBy: DataTypes.UUID,
      usedBy: DataTypes.UUID,
      usedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'invites' },
  );
}
