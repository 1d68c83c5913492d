import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';
import { DataTypes, Model } from 'sequelize';

import type { WeightUnit } from '../../domain/records/index.ts';

export class UserModel extends Model<InferAttributes<UserModel>, InferCreationAttributes<UserModel>> {
  declare id: CreationOptional<string>;
  declare email: string;
  declare displayName: string;
  declare isOnboarded: CreationOptional<boolean>;
  declare reminderTime: CreationOptional<string>;
  declare timezone: CreationOptional<string>;
  declare weightUnit: CreationOptional<WeightUnit>;
  declare hasAssistantConsent: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
}

export function initializeUserModel(sequelize: Sequelize): void {
  UserModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      email: DataTypes.TEXT,
      displayName: DataTypes.TEXT,
      isOnboarded: { type: DataTypes.BOOLEAN, defaultValue: false },
      reminderTime: { type: DataTypes.TEXT, defaultValue: '07:00' },
      timezone: { type: DataTypes.TEXT, defaultValue: 'UTC' },
      weightUnit: { type: DataTypes.TEXT, defaultValue: 'kg' },
      hasAssistantConsent: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'users' },
  );
}
