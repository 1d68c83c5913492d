import type { CreationOptional, Sequelize } from 'sequelize';
import { DataTypes } from 'sequelize';

import { defineSyncedColumns, SyncedModel } from '../../database/SyncedModel.ts';
import type { DocumentKind } from '../../domain/records/index.ts';

export class DocumentModel extends SyncedModel<DocumentModel> {
  declare animalId: string;
  declare fileId: string;
  declare fileName: string;
  declare mimeType: string;
  declare sizeBytes: number;
  declare kind: DocumentKind;
  declare uploadedAt: CreationOptional<Date>;
  declare uploadedBy: string | null;
}

export function initializeDocumentModel(sequelize: Sequelize): void {
  DocumentModel.init(
    {
      ...defineSyncedColumns(),
      animalId: DataTypes.UUID,
      fileId: DataTypes.UUID,
      fileName: DataTypes.TEXT,
      mimeType: DataTypes.TEXT,
      sizeBytes: DataTypes.INTEGER,
      kind: DataTypes.TEXT,
      uploadedAt: { type: DataTypes.DATE, defaultValue: DataTypes.NOW },
      uploadedBy: DataTypes.UUID,
    },
    { sequelize, tableName: 'documents' },
  );
}
