import type { CreationOptional, Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';
import type { Attendance } from '../../domain/records/index.ts';

export class ShiftModel extends SyncedModel<ShiftModel> {
  declare title: string | null;
  declare start: Date;
  declare end: Date;
  declare slotsNeeded: number;
  declare checklist: CreationOptional<string[]>;
  declare notes: CreationOptional<string>;
  declare cancelledAt: Date | null;
}

export class ShiftSignupModel extends SyncedModel<ShiftSignupModel> {
  declare shiftId: string;
  declare userId: string | null;
  declare cancelledAt: Date | null;
  declare attendance: Attendance | null;
  declare submittedAt: Date | null;
  declare submittedChecklist: CreationOptional<string[]>;
  declare checklistDone: CreationOptional<boolean[]>;
  declare note: CreationOptional<string>;
  declare reminderMessageIds: CreationOptional<string[]>;
}

export function initializeShiftModels(sequelize: Sequelize): void {
  ShiftModel.init(
    {
      ...defineSyncedColumns(),
      title: DataTypes.TEXT,
      start: { type: DataTypes.DATE, field: 'start_at' },
      end: { type: DataTypes.DATE, field: 'end_at' },
      slotsNeeded: DataTypes.INTEGER,
      checklist: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      notes: { type: DataTypes.TEXT, defaultValue: '' },
      cancelledAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'shifts' },
  );
  ShiftSignupModel.init(
    {
      ...defineSyncedColumns(),
      shiftId: DataTypes.UUID,
      userId: DataTypes.UUID,
      cancelledAt: DataTypes.DATE,
      attendance: DataTypes.TEXT,
      submittedAt: DataTypes.DATE,
      submittedChecklist: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
      checklistDone: { type: DataTypes.ARRAY(DataTypes.BOOLEAN), defaultValue: [] },
      note: { type: DataTypes.TEXT, defaultValue: '' },
      reminderMessageIds: { type: DataTypes.ARRAY(DataTypes.TEXT), defaultValue: [] },
    },
    { sequelize, tableName: 'shift_signups' },
  );
}
