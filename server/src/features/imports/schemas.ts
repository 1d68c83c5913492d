import { z } from 'zod';

import { CODE_PAGES, DATE_ORDERS, IMPORT_FIELDS, IMPORT_LIMITS } from '../../domain/imports.ts';
import { ARCHIVE_REASONS, SEXES } from '../../domain/records/index.ts';
import { dateSchema, nameSchema, writeResultSchema } from '../../http/schemas.ts';

const fieldSchema = z.enum(IMPORT_FIELDS);

const columnFieldsSchema = z
  .string()
  .transform((text) => text.split(',').map((field) => field || null))
  .pipe(z.array(fieldSchema.nullable()).max(IMPORT_LIMITS.columnCount))
  .refine(
    (fields) => fields.every((field, index) => field === null || fields.indexOf(field) === index),
    'must not repeat a field',
  )
  .meta({ description: 'One field per column, comma-separated; empty for a column that is ignored' });

export const previewOptionsSchema = z.strictObject({
  sheetName: z.string().optional(),
  columnFields: columnFieldsSchema.optional(),
  dateOrder: z.enum(DATE_ORDERS).optional(),
  codePage: z
    .enum(CODE_PAGES)
    .optional()
    .meta({ description: 'Replaces the detected encoding of a CSV file' }),
  defaultSpecies: nameSchema.optional().meta({ description: 'The species of rows that name none' }),
});

export const importOptionsSchema = previewOptionsSchema.extend({
  skipInvalidRows: z.enum(['true', 'false']).optional(),
});

const problemSchema = z
  .object({
    code: z.enum([
      'missing_name',
      'missing_species',
      'too_long',
      'unreadable_text',
      'rounded_tag',
      'invalid_sex',
      'invalid_date',
      'ambiguous_date',
      'date_in_future',
      'too_many_cells',
      'unknown_outcome',
      'missing_outcome_date',
      'duplicate_tag',
    ]),
    rowNumber: z.int(),
    field: fieldSchema.nullable(),
    /** The start of the cell's text. */
    value: z.string(),
    /** For `duplicate_tag`. */
    otherAnimalName: z.string().optional(),
  })
  .meta({ id: 'ImportProblem' });

const rowSchema = z
  .object({
    rowNumber: z.int(),
    status: z.enum(['new', 'existing', 'invalid']),
    /** The name of the animal that an `existing` row matches. */
    existingName: z.string().optional(),
    animal: z.object({
      name: z.string(),
      species: z.string(),
      breed: z.string().nullable(),
      sex: z.enum(SEXES),
      birthDate: dateSchema.nullable(),
      tagId: z.string().nullable(),
      location: z.string().nullable(),
      notes: z.string(),
    }),
    archivePeriod: z
      .object({ startDate: dateSchema, reason: z.enum(ARCHIVE_REASONS).nullable(), note: z.string() })
      .nullable(),
    validationErrors: z.array(problemSchema),
    warnings: z.array(problemSchema),
  })
  .meta({ id: 'ImportRow' });

const dateQuestionSchema = z
  .object({
    rowNumber: z.int(),
    value: z.string(),
    choices: z.array(z.object({ dateOrder: z.enum(DATE_ORDERS), date: dateSchema })),
  })
  .meta({ id: 'ImportDateQuestion' });

export const previewSchema = z
  .object({
    /** Empty for a CSV file. */
    sheetNames: z.array(z.string()),
    sheetName: z.string().nullable(),
    headerRowNumber: z.int(),
    columns: z.array(
      z.object({ header: z.string(), field: fieldSchema.nullable(), samples: z.array(z.string()) }),
    ),
    /** Present when the file does not determine the order of day and month, even once it is answered. */
    dateQuestion: dateQuestionSchema.optional(),
    /** Present for a CSV file that is not Unicode: the code page that was applied, and words that depend on it. */
    codePageQuestion: z.object({ codePage: z.enum(CODE_PAGES), samples: z.array(z.string()) }).optional(),
    /** The workbook formats some numbers with leading zeros, which their cells do not hold. */
    hasZeroPadding: z.boolean(),
    rows: z.array(rowSchema),
  })
  .meta({ id: 'ImportPreview' });

export const importResultSchema = writeResultSchema
  .extend({ addedCount: z.int(), archivedCount: z.int(), existingCount: z.int(), invalidCount: z.int() })
  .meta({ id: 'ImportResult' });

export type PreviewOptions = z.infer<typeof previewOptionsSchema>;
export type ImportProblem = z.infer<typeof problemSchema>;
export type ImportRow = z.infer<typeof rowSchema>;
export type DateQuestion = z.infer<typeof dateQuestionSchema>;
export type ImportPreview = z.infer<typeof previewSchema>;
export type ImportCounts = Omit<z.infer<typeof importResultSchema>, 'syncVersion'>;
