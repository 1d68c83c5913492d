import type { Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';
import type { Recurrence, TimeSlot } from '../../domain/records/index.ts';

export class RoutineModel extends SyncedModel<RoutineModel> {
  declare startDate: string;
  declare deletedAt: Date | null;
}

export class RoutineRevisionModel extends SyncedModel<RoutineRevisionModel> {
  declare routineId: string;
  declare sequence: number;
  declare effectiveDate: string;
  declare title: string;
  declare instructions: string;
  declare checklist: string[];
  declare recurrence: Recurrence;
  declare weekdays: number[];
  declare intervalDays: number | null;
  declare anchorDate: string | null;
  declare timeSlots: TimeSlot[];
  declare endDate: string | null;
  declare active: boolean;
  declare resumeDate: string | null;
}

export class RoutineAssignmentModel extends SyncedModel<RoutineAssignmentModel> {
  declare routineId: string;
  declare animalId: string;
  declare startDate: string | null;
  declare endDate: string | null;
}

export function initializeRoutineModels(sequelize: Sequelize): void {
  RoutineModel.init(
    {
      ...defineSyncedColumns(),
      startDate: DataTypes.DATEONLY,
      deletedAt: DataTypes.DATE,
    },
    { sequelize, tableName: 'routines' },
  );
  RoutineRevisionModel.init(
    {
      ...defineSyncedColumns(),
      routineId: DataTypes.UUID,
      sequence: DataTypes.INTEGER,
      effectiveDate: DataTypes.DATEONLY,
      title: DataTypes.TEXT,
      instructions: DataTypes.TEXT,
      checklist: DataTypes.ARRAY(DataTypes.TEXT),
      recurrence: DataTypes.TEXT,
      weekdays: DataTypes.ARRAY(DataTypes.INTEGER),
      intervalDays: DataTypes.INTEGER,
      anchorDate: DataTypes.DATEONLY,
      timeSlots: DataTypes.JSONB,
      endDate: DataTypes.DATEONLY,
      active: DataTypes.BOOLEAN,
      resumeDate: DataTypes.DATEONLY,
    },
    { sequelize, tableName: 'routine_revisions' },
  );
  RoutineAssignmentModel.init(
    {
      ...defineSyncedColumns(),
      routineId: DataTypes.UUID,
      animalId: DataTypes.UUID,
      startDate: DataTypes.DATEONLY,
      endDate: DataTypes.DATEONLY,
    },
    { sequelize, tableName: 'routine_assignments' },
  );
}
