import type { InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';
import { DataTypes, Model } from 'sequelize';

export class SignInCodeModel extends Model<
  InferAttributes<SignInCodeModel>,
  InferCreationAttributes<SignInCodeModel>
> {
  declare email: string;
  declare codeHash: string;
  declare remainingAttempts: number;
  declare expiresAt: Date;
}

export class SessionModel extends Model<
  InferAttributes<SessionModel>,
  InferCreationAttributes<SessionModel>
> {
  declare tokenHash: string;
  declare userId: string;
  declare expiresAt: Date;
}

export function initializeAuthModels(sequelize: Sequelize): void {
  SignInCodeModel.init(
    {
      email: { type: DataTypes.TEXT, primaryKey: true },
      codeHash: DataTypes.TEXT,
      remainingAttempts: DataTypes.INTEGER,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sign_in_codes' },
  );
  SessionModel.init(
    {
      tokenHash: { type: DataTypes.TEXT, primaryKey: true },
      userId: DataTypes.UUID,
      expiresAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'sessions' },
  );
}
