import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';

import { buildWorkbook } from '../../../test/spreadsheets.ts';
import { parseFile } from './parseFile.ts';

const TODAY = '2027-01-13';
const CLEAN_ROWS = [
  ['Name', 'Tag', 'Species', 'Sex', 'Birth date', 'Notes'],
  ['Zoë', '017', 'Goat', 'Female', '2021-03-25', 'Likes the café and crème brûlée'],
  ['Major', '0208', 'Horse', 'Male', '2012-11-02', ''],
];
const CLEAN_ANIMALS = [
  {
    name: 'Zoë',
    tagId: '017',
    species: 'Goat',
    sex: 'female',
    birthDate: '2021-03-25',
    notes: 'Likes the café and crème brûlée',
  },
  { name: 'Major', tagId: '0208', species: 'Horse', sex: 'male', birthDate: '2012-11-02', notes: '' },
].map((animal) => ({ ...animal, breed: null, location: null }));

const joinRows = (delimiter = ',', newline = '\n') =>
  CLEAN_ROWS.map((cells) => cells.join(delimiter)).join(newline);
const CLEAN_CSV = joinRows();

async function parseContent(content, options = {}) {
  const file = await parseFile(Buffer.from(content), options, TODAY);
  return { ...file, rows: file.rows.map(({ row }) => row) };
}

const parseRows = async (content, options = {}) => (await parseContent(content, options)).rows;

async function parseCells(cellsByHeader) {
  const cells = { Name: 'Pip', Species: 'Goat', ...cellsByHeader };
  const [row] = await parseRows(`${Object.keys(cells).join('\t')}\n${Object.values(cells).join('\t')}`);
  return row;
}

describe('file forms', () => {
  test.each([
    ['commas', CLEAN_CSV],
    ['semicolons', joinRows(';')],
    ['tabs', joinRows('\t')],
    ['spaces around cells', joinRows(' , ')],
    ['Windows line endings', joinRows(',', '\r\n')],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['a byte order mark', `\ufeff${CLEAN_CSV}`],
    ['Windows-1252', iconv.encode(CLEAN_CSV, 'windows-1252')],
    ['UTF-16 with tabs', iconv.encode(joinRows('\t', '\r\n'), 'utf16le', { addBOM: true })],
    ['upper-case headers and choices', CLEAN_CSV.replace(/^.*|Goat|Female/g, (text) => text.toUpperCase())],
    ['blank rows', `\n${joinRows(',', '\n\n,,,,,\n')}\n\n`],
    ['a title above the header', `Animals\nHill Farm, spring 2026\n\n${joinRows(';')}`],
    ["Excel's separator line", `sep=;\n${joinRows(';')}`],
    ['a repeated header', CLEAN_CSV.replace('Major', `${CLEAN_ROWS[0]}\nMajor`)],
    ['a total row', `${CLEAN_CSV}\nTotal,2,,,,`],
    ['tags protected as formulas', CLEAN_CSV.replace('017', '="017"')],
    ['NA for missing values', `${CLEAN_CSV}NA`],
    ['XLSX', buildWorkbook({ Herd: CLEAN_ROWS })],
    [
      'XLSX with a cover sheet and a title',
      buildWorkbook({
        Cover: [
          ['Year', 2026],
          ['By', 'Alex'],
        ],
        Herd: [['Herd'], [], ...CLEAN_ROWS],
      }),
    ],
  ])('%s gives the same animals as a clean file', async (_, content) => {
    expect((await parseRows(content)).map(({ animal, status }) => [status, animal])).toEqual(
      CLEAN_ANIMALS.map((animal) => ['new', animal]),
    );
  });

  test('Windows-1251 keeps Cyrillic names', async () => {
    const text = 'Name;Species;Notes\nМурка;Cat;Она очень любит спать на солнце и не любит собак';
    expect((await parseRows(iconv.encode(text, 'windows-1251')))[0].animal.name).toBe('Мурка');
  });

  test.each(['utf8', 'windows-1252'])(
    'one accent among English sentences is decoded from %s',
    async (encoding) => {
      const notes = 'She is good with the children and the other animals in the house and in the garden';
      const text = `Name,Species,Notes\n${`Clover,Goat,${notes}\n`.repeat(20)}Chloé,Goat,${notes}`;
      expect((await parseRows(iconv.encode(text, encoding))).at(-1).animal.name).toBe('Chloé');
    },
  );

  test.each([
    ['windows-1250', 'Řehoř'],
    ['macintosh', 'Zoë'],
  ])('codePage decodes %s', async (codePage, name) => {
    const rows = await parseRows(iconv.encode(`Name,Species\n${name},Goat`, codePage), { codePage });
    expect(rows[0].animal.name).toBe(name);
  });

  test('a file that is not Unicode asks about its accented words', async () => {
    const content = iconv.encode('Name,Species\nPip,Goat\nOld Řehoř,Goat', 'windows-1250');
    expect((await parseContent(content)).codePageQuestion).toEqual({
      codePage: 'windows-1252',
      samples: ['Øehoø'],
    });
  });

  test('a Unicode file has no code page question', async () => {
    expect((await parseContent(CLEAN_CSV)).codePageQuestion).toBeUndefined();
  });

  test.each([
    ['000', true],
    ['0.00', false],
  ])('the number format %s sets hasZeroPadding to %s', async (formatCode, hasZeroPadding) => {
    const styles = `<styleSheet><numFmts><numFmt numFmtId="164" formatCode="${formatCode}"/></numFmts></styleSheet>`;
    const workbook = buildWorkbook({ Herd: CLEAN_ROWS }, { 'xl/styles.xml': styles });
    expect(await parseContent(workbook)).toMatchObject({ hasZeroPadding });
  });

  test('an accent late in a large file is decoded', async () => {
    const rows = await parseRows(`Name,Species\n${'Clover,Goat\n'.repeat(9_000)}Zoë,Goat`);
    expect(rows.at(-1).animal.name).toBe('Zoë');
  });

  test('a line break in a name becomes a space', async () => {
    expect((await parseCells({ Name: '"Big\nJoe"' })).animal.name).toBe('Big Joe');
  });

  test('XLSX date and number cells become dates and text', async () => {
    const rows = [
      ['Tag', 'Species', 'DOB'],
      [985141000123456, 'Dog', new Date('2020-03-04')],
    ];
    expect((await parseRows(buildWorkbook({ Dogs: rows })))[0].animal).toMatchObject({
      tagId: '985141000123456',
      birthDate: '2020-03-04',
    });
  });

  test('sheetName selects another sheet', async () => {
    const workbook = buildWorkbook({
      Herd: CLEAN_ROWS,
      Hens: [
        ['Name', 'Species'],
        ['Hazel', 'Chicken'],
      ],
    });
    expect(await parseContent(workbook, { sheetName: 'Hens' })).toMatchObject({
      sheetNames: ['Herd', 'Hens'],
      rows: [{ animal: { name: 'Hazel' } }],
    });
  });

  test('columnFields maps headers that are not recognized', async () => {
    const rows = await parseRows('Tierart;Rufname\nZiege;Heidi', { columnFields: ['species', 'name'] });
    expect(rows[0].animal).toMatchObject({ name: 'Heidi', species: 'Ziege' });
  });

  test('defaultSpecies completes a list of names', async () => {
    expect(await parseRows('Name\nPip', { defaultSpecies: 'Goat' })).toMatchObject([
      { status: 'new', animal: { species: 'Goat' } },
    ]);
  });
});

describe('exports of other products', () => {
  test.each([
    ['Shelterluv', 'Animal ID,Name,Species,Sex,Primary Breed', 'tagId,name,species,sex,breed'],
    [
      'Petstablished',
      'Petstablished ID,Pet Name,Pet Type,Pet Primary Breed,Gender,Date of Birth,Current Status',
      'tagId,name,species,breed,sex,birthDate,outcome',
    ],
    [
      'PetPoint',
      'Animal #,Animal Name,Species,Primary Breed,Gender,Date Of Birth,Location,Outcome Type,Outcome Date',
      'tagId,name,species,breed,sex,birthDate,location,outcome,outcomeDate',
    ],
    [
      'ASM3',
      'ANIMALCODE,ANIMALNAME,ANIMALSPECIES,ANIMALBREED1,ANIMALSEX,ANIMALDOB,ANIMALLOCATION,ANIMALDECEASEDDATE',
      'tagId,name,species,breed,sex,birthDate,location,deathDate',
    ],
    [
      'farmOS',
      'name,animal_type,birthdate,sex,notes,archived',
      'name,species,birthDate,sex,notes,outcomeDate',
    ],
    ['a flock book', 'Ear tag,Field', 'tagId,location'],
    ['a sheet with numbered rows', '#,Name', ',name'],
    ['a sheet with two identifiers', 'Microchip,Ear tag,Name', ',tagId,name'],
  ])('matches the headers of %s', async (_, header, expectedFields) => {
    const { columns } = await parseContent(`${header}\nPip`);
    expect(columns.map(({ field }) => field).join()).toBe(expectedFields);
  });

  test('merges the rows of one animal code', async () => {
    const rows = await parseRows(
      'ANIMALCODE,ANIMALNAME,ANIMALSPECIES,ANIMALSEX\nD1,Rex,Dog,\nD2,Bo,Dog,\nD1,,,M',
    );
    expect(rows.map(({ animal }) => [animal.name, animal.sex])).toEqual([
      ['Rex', 'male'],
      ['Bo', 'unknown'],
    ]);
  });

  test('a row with a tag and no name uses the tag as its name', async () => {
    expect((await parseCells({ Name: '', Tag: '0412' })).animal).toMatchObject({
      name: '0412',
      tagId: '0412',
    });
  });

  test.each([
    ['Neutered', 'male'],
    ['Spayed', 'female'],
    ['Neutered Female', 'female'],
    ['f', 'female'],
    ['Wether', 'male'],
    ['NA', 'unknown'],
  ])('reads the sex %s as %s', async (Sex, expectedSex) => {
    expect(await parseCells({ Sex })).toMatchObject({ status: 'new', animal: { sex: expectedSex } });
  });

  test.each([
    ['FELINE', 'Cat'],
    ['goats', 'Goat'],
    ['Emu', 'Emu'],
  ])('reads the species %s as %s', async (Species, expectedSpecies) => {
    expect((await parseCells({ Species })).animal.species).toBe(expectedSpecies);
  });
});

describe('outcomes', () => {
  test.each([
    [{ Outcome: 'Adoption', 'Outcome date': '2026-05-20' }, 'adopted'],
    [{ Status: 'SOLD', 'Date sold': '2026-05-20' }, 'sold'],
    [{ Outcome: 'Euthanasia', 'Outcome date': '2026-05-20' }, 'died'],
    [{ Outcome: 'Died in care', 'Outcome date': '2026-05-20' }, 'died'],
    [{ Outcome: 'Adopted by foster', 'Outcome date': '2026-05-20' }, 'adopted'],
    [{ Outcome: 'Service out', 'Outcome date': '2026-05-20' }, 'other'],
    [{ Status: 'Available', 'Date of death': '2026-05-20' }, 'died'],
    [{ archived: '2026-05-20T09:30:00+00:00' }, null],
  ])('%j arrives archived as %s', async (cells, reason) => {
    expect((await parseCells(cells)).archivePeriod).toEqual({ reason, startDate: '2026-05-20', note: '' });
  });

  test.each([
    { Status: 'Adoption pending' },
    { Status: 'For\u00a0sale' },
    { Status: 'NOT_SOLD' },
    { Status: 'To be culled' },
    { archived: '0' },
  ])('%j stays active', async (cells) => {
    expect(await parseCells(cells)).toMatchObject({ status: 'new', archivePeriod: null, warnings: [] });
  });

  test('an outcome without a date is dated today, with a warning', async () => {
    expect(await parseCells({ Status: 'Adopted' })).toMatchObject({
      archivePeriod: { startDate: TODAY },
      warnings: [{ code: 'missing_outcome_date' }],
    });
  });

  test('an unknown status stays active, with a warning', async () => {
    expect(await parseCells({ Status: 'Lactating' })).toMatchObject({
      archivePeriod: null,
      warnings: [{ code: 'unknown_outcome', value: 'Lactating' }],
    });
  });
});

describe('dates', () => {
  const buildCsv = (dates) => `Name;Species;Born\n${dates.map((date) => `Pip;Goat;${date}`).join('\n')}`;
  const listBirthDates = (rows) => rows.map(({ animal }) => animal.birthDate);

  test.each([
    '25/03/2021',
    '3/25/21',
    '25.3.2021',
    '2021/03/25',
    '20210325',
    '25-Mar-21',
    'March 25th, 2021',
    'Thu, 25 MAR 2021',
    '3/25/2021 11:30 PM',
    '2021-03-25T23:30:00-08:00',
    '44280',
  ])('reads %s', async (Born) => {
    expect((await parseCells({ Born })).animal.birthDate).toBe('2021-03-25');
  });

  test('one unambiguous date settles the order of the others', async () => {
    expect(listBirthDates(await parseRows(buildCsv(['03/04/2021', '12/25/2021'])))).toEqual([
      '2021-03-04',
      '2021-12-25',
    ]);
  });

  test('asks when day and month are ambiguous', async () => {
    const { dateQuestion, rows } = await parseContent(buildCsv(['03/04/2021']));
    expect(dateQuestion).toEqual({
      rowNumber: 2,
      value: '03/04/2021',
      choices: [
        { dateOrder: 'dayFirst', date: '2021-04-03' },
        { dateOrder: 'monthFirst', date: '2021-03-04' },
      ],
    });
    expect(rows[0].validationErrors).toMatchObject([{ code: 'ambiguous_date' }]);
  });

  test('asks when the dates contradict each other', async () => {
    const { dateQuestion } = await parseContent(buildCsv(['25/03/2021', '03/25/2021', '03/04/2021']));
    expect(dateQuestion.rowNumber).toBe(4);
  });

  test('asks when a two-digit year could be first', async () => {
    const { dateQuestion } = await parseContent(buildCsv(['21-03-25']));
    expect(dateQuestion.choices.map(({ date }) => date)).toEqual(['2025-03-21', '2021-03-25']);
  });

  test('dateOrder answers the question', async () => {
    expect(listBirthDates(await parseRows(buildCsv(['03/04/2021']), { dateOrder: 'dayFirst' }))).toEqual([
      '2021-04-03',
    ]);
  });
});

describe('row problems', () => {
  test.each([
    [{ Name: '' }, 'missing_name', 'name'],
    [{ Species: '' }, 'missing_species', 'species'],
    [{ Name: 'x'.repeat(61) }, 'too_long', 'name'],
    [{ Name: 'Pi\u0007p' }, 'unreadable_text', 'name'],
    [{ Name: 'ZoÃ« and RenÃ©e' }, 'unreadable_text', 'name'],
    [{ Tag: '9.85141E+14' }, 'rounded_tag', 'tagId'],
    [{ Sex: 'Brown' }, 'invalid_sex', 'sex'],
    [{ Born: '2026-02-30' }, 'invalid_date', 'birthDate'],
    [{ Born: 'March 2021' }, 'invalid_date', 'birthDate'],
    [{ Born: '2027-01-14' }, 'date_in_future', 'birthDate'],
    [{ Species: 'Goat\tNubian' }, 'too_many_cells', null],
  ])('%j is %s', async (cells, code, field) => {
    expect(await parseCells(cells)).toMatchObject({
      status: 'invalid',
      validationErrors: [{ code, field, rowNumber: 2 }],
    });
  });

  test('row numbers count titles and blank rows, as a spreadsheet does', async () => {
    const rows = await parseRows('Herd\n\nName,Species,Notes\nPip,Goat,"Two\nlines"\n\nBo,,');
    expect(rows[1].validationErrors[0].rowNumber).toBe(6);
  });
});

describe('refused files', () => {
  const buildSparseRows = (rowIndex, columnIndex) =>
    Object.assign([['Name']], { [rowIndex]: Object.assign([], { [columnIndex]: 'Pip' }) });

  test.each([
    ['a letter', 'not_a_table', () => 'Dear vet,\nPip is well.\nThank you, and see you soon, Alex'],
    ['a PDF', 'not_a_table', () => '%PDF-1.7\nName,Species\nPip,Goat'],
    [
      'binary content',
      'not_a_table',
      () => Buffer.from(Array.from({ length: 4096 }, (_, index) => (index * 37) % 256)),
    ],
    ['a truncated workbook', 'not_a_table', () => buildWorkbook({ Herd: CLEAN_ROWS }).subarray(0, 600)],
    [
      'an XLS workbook',
      'unsupported_workbook',
      () => Buffer.from('d0cf11e0a1b11ae1'.padEnd(1024, '0'), 'hex'),
    ],
    ['a header alone', 'empty_table', () => 'Name,Species\n'],
    ['an unclosed quote', 'unclosed_quote', () => 'Name,Species\n"Pip,Goat\nBo,Goat'],
    ['10,001 rows', 'too_many_rows', () => `Name\n${'Pip\n'.repeat(10_001)}`],
    ['501 columns', 'too_many_columns', () => `Name${',x'.repeat(500)}\nPip`],
    [
      'a cell in the last row of a sheet',
      'too_many_rows',
      () => buildWorkbook({ Herd: buildSparseRows(1_048_575, 0) }),
    ],
    [
      'a cell in the last column of a sheet',
      'too_many_columns',
      () => buildWorkbook({ Herd: buildSparseRows(1, 16_383) }),
    ],
    [
      'a workbook over 100 MiB unpacked',
      'workbook_too_large',
      () => buildWorkbook({ Herd: CLEAN_ROWS }, { 'padding.bin': ' '.repeat(100 * 1024 * 1024) }),
    ],
  ])('%s is %s', async (_, code, buildContent) => {
    await expect(parseContent(buildContent())).rejects.toMatchObject({ status: 422, code });
  });
});
