import type { ReactNode } from 'react';

import type { CodePage } from '@domain/imports';
import { CODE_PAGES } from '@domain/imports';
import { PickerField } from '@/components/form/PickerField';

import type { ImportPreview } from '../services/importDraft';

const CODE_PAGE_LABELS: Record<CodePage, string> = {
  'windows-1252': 'Western European',
  'windows-1250': 'Central European',
  'windows-1257': 'Baltic',
  'windows-1254': 'Turkish',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  macintosh: 'Western, saved on a Mac',
};
const OPTIONS = CODE_PAGES.map((value) => ({ value, label: CODE_PAGE_LABELS[value] }));

type CodePageFieldProps = {
  question: NonNullable<ImportPreview['codePageQuestion']>;
  onChange: (codePage: CodePage) => void;
};

export function CodePageField({ question, onChange }: CodePageFieldProps): ReactNode {
  return (
    <PickerField
      label="Letters and accents"
      hint={`The file reads “${question.samples.join(', ')}”. If that's misspelled, choose another.`}
      options={OPTIONS}
      value={question.codePage}
      onChange={onChange}
    />
  );
}
