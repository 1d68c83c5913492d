import type { CreationOptional, InferAttributes, InferCreationAttributes, Sequelize } from 'sequelize';
import { DataTypes, Model } from 'sequelize';

export class AssistantMessageModel extends Model<
  InferAttributes<AssistantMessageModel>,
  InferCreationAttributes<AssistantMessageModel>
> {
  declare id: CreationOptional<string>;
  declare sequence: CreationOptional<number>;
  declare groupId: string;
  declare userId: string;
  declare question: string;
  declare answer: string;
  declare citedRecordIds: string[];
  declare hasOmittedRecords: CreationOptional<boolean>;
  declare createdAt: CreationOptional<Date>;
}

export function initializeAssistantModels(sequelize: Sequelize): void {
  AssistantMessageModel.init(
    {
      id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
      sequence: { type: DataTypes.INTEGER, autoIncrement: true },
      groupId: DataTypes.UUID,
      userId: DataTypes.UUID,
      question: DataTypes.TEXT,
      answer: DataTypes.TEXT,
      citedRecordIds: DataTypes.ARRAY(DataTypes.UUID),
      hasOmittedRecords: { type: DataTypes.BOOLEAN, defaultValue: false },
      createdAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
    },
    { sequelize, tableName: 'assistant_messages' },
  );
}
