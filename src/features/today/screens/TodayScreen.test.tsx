import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { advanceTime, RecordBuilder, renderApp, TODAY } from '../../../../test/renderApp';
import * as agendaItemRow from '../components/AgendaItemRow';

function createBuilder(routineFields = {}, names = ['Pip']) {
  const builder = new RecordBuilder();
  builder.addRoutine(
    names.map((name) => builder.addAnimal({ name })),
    { startDate: TODAY, ...routineFields },
  );
  return builder;
}

async function pressControl(role, name) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(100);
}

const pressCheckbox = (name) => pressControl('checkbox', name);

/** Opens a row's sheet, types `note` and taps Close. */
async function typeNote(rowName, note) {
  await pressControl('button', rowName);
  fireEvent.changeText(screen.getByLabelText('Note'), note);
  await pressControl('button', 'Close');
}

const listQueuedCompletions = ({ storage }) =>
  [...storage.values]
    .filter(([key]) => key.includes('/queue/'))
    .flatMap(([, json]) => JSON.parse(json).payload.completions);

test('one tap checks an item off while offline', async () => {
  await renderApp(createBuilder());
  await pressCheckbox(/Feed for Pip/);
  expect(screen.getByRole('checkbox', { name: /Feed for Pip/ })).toBeChecked();
});

test('a checked row moves to Done a moment later, with who and when', async () => {
  await renderApp(createBuilder());
  await pressCheckbox(/Feed for Pip/);
  await advanceTime(3_000);
  expect(screen.getByText('Pip · Done by Alex at 07:30')).toBeOnTheScreen();
});

test('two quick taps store one completion', async () => {
  const { services } = await renderApp(createBuilder());
  fireEvent.press(screen.getByRole('checkbox', { name: /Feed for Pip/ }));
  await pressCheckbox(/Feed for Pip/);
  expect(listQueuedCompletions(services)).toHaveLength(1);
});

test('a check-off re-renders no other row', async () => {
  await renderApp(createBuilder({}, ['Ash', 'Bo', 'Cy']));
  const renderRow = jest.spyOn(agendaItemRow, 'AgendaItemRow');
  await pressCheckbox(/Feed for Bo/);
  expect([...new Set(renderRow.mock.calls.map(([{ row }]) => row.animal.name))]).toEqual(['Bo']);
  renderRow.mockRestore();
});

test('an open item becomes 1 day late at midnight', async () => {
  await renderApp(createBuilder(), { now: `${TODAY}T23:59:00Z` });
  await advanceTime(60_000);
  expect(screen.getByText('1 day late')).toBeOnTheScreen();
});

test("resumed the next morning, yesterday's open item is above today's", async () => {
  await renderApp(createBuilder(), { now: `${TODAY}T23:59:00Z` });
  jest.setSystemTime(new Date('2027-01-14T07:00:00Z'));
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(
      ([eventName, listener]) => eventName === 'change' && listener('active'),
    ),
  );
  expect(screen.getAllByRole('checkbox').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Feed for Pip, Wed 08:00',
    'Feed for Pip, 08:00',
  ]);
});

test("in Rome at 23:30 UTC, that day's item is 1 day late", async () => {
  const clock = { getNow: () => new Date(), getTimezone: () => 'Europe/Rome' };
  await renderApp(createBuilder(), { now: `${TODAY}T23:30:00Z`, clock });
  expect(screen.getByText('1 day late')).toBeOnTheScreen();
});

test("a 22:00 item checked after midnight completes the earlier day's item", async () => {
  const { services } = await renderApp(createBuilder({ times: ['22:00'] }), { now: '2027-01-14T00:20:00Z' });
  await pressCheckbox('Feed for Pip, Wed 22:00');
  expect(listQueuedCompletions(services)).toMatchObject([{ dueDate: TODAY }]);
  expect(screen.getByRole('checkbox', { name: 'Feed for Pip, 22:00' })).not.toBeChecked();
});

test('a late item still shows its time', async () => {
  await renderApp(createBuilder(), { now: `${TODAY}T11:30:00Z` });
  expect(screen.getByTestId('agenda-item')).toHaveTextContent(/Pip · 08:00.*3 h late/);
});

test("a row's sheet on a past day records the scheduled time", async () => {
  const { services } = await renderApp(createBuilder({ startDate: '2027-01-12' }));
  await pressControl('tab', /^Tuesday.*12/);
  await pressControl('button', /Feed/);
  await pressControl('button', 'Mark done');
  expect(listQueuedCompletions(services)).toMatchObject([{ completedAt: '2027-01-12T08:00:00.000Z' }]);
});

test('a note typed in a closed sheet is stored by the checkbox', async () => {
  const { services } = await renderApp(createBuilder());
  await typeNote(/Feed/, 'Ate half');
  await pressCheckbox(/Feed for Pip/);
  expect(listQueuedCompletions(services)).toMatchObject([{ note: 'Ate half' }]);
});

test("closing a done item's sheet with an unsaved note asks first", async () => {
  await renderApp(createBuilder());
  await pressCheckbox(/Feed for Pip/);
  await typeNote(/Feed/, 'Ate half');
  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('an overdue check-off can be undone from its toast', async () => {
  await renderApp(createBuilder({ startDate: '2027-01-12' }));
  await pressCheckbox('Feed for Pip, Tue 08:00');
  await pressControl('button', 'Undo');
  expect(screen.getByRole('checkbox', { name: 'Feed for Pip, Tue 08:00' })).not.toBeChecked();
});

test('a done row of a twice-daily routine names its time', async () => {
  await renderApp(createBuilder({ times: ['08:00', '18:00'] }));
  await pressCheckbox('Feed for Pip, 18:00');
  await advanceTime(3_000);
  expect(screen.getByText('Feed (18:00)')).toBeOnTheScreen();
});

test('an empty farm offers the spreadsheet import', async () => {
  await renderApp(new RecordBuilder(), { groupType: 'farm' });
  expect(screen.getByRole('button', { name: 'Import a spreadsheet' })).toBeOnTheScreen();
});

test('the filter offers many locations in a picker', async () => {
  const builder = new RecordBuilder();
  for (let index = 0; index < 13; index++) builder.addAnimal({ location: `Pen ${index}` });
  await renderApp(builder);
  await pressControl('button', 'Filter');
  expect(screen.getByRole('button', { name: 'Location: All' })).toBeOnTheScreen();
});

test('a new routine was "Not done before"', async () => {
  await renderApp(createBuilder());
  await pressControl('button', /Feed/);
  expect(screen.getByText('Not done before')).toBeOnTheScreen();
});

test('a finished day says that an item was skipped', async () => {
  await renderApp(createBuilder());
  await pressControl('button', /Feed/);
  await pressControl('button', 'Skip this time');
  expect(screen.getByText('1 item was skipped.')).toBeOnTheScreen();
});

test('Catch up renders only the visible rows of 100 routines', async () => {
  const builder = new RecordBuilder();
  const animal = builder.addAnimal();
  for (let index = 0; index < 100; index++) builder.addRoutine([animal], { startDate: '2027-01-12' });
  await renderApp(builder);
  await pressControl('button', 'Catch up');
  expect(screen.getAllByText(/1 item since/).length).toBeLessThan(40);
});

describe('a group of four animals', () => {
  const NAMES = ['Ash', 'Bo', 'Cy', 'Di'];

  test('can be skipped at once', async () => {
    const { services } = await renderApp(createBuilder({}, NAMES));
    await pressControl('button', 'More options: Feed');
    await pressControl('button', 'Skip this time');
    expect(listQueuedCompletions(services)).toMatchObject(Array(4).fill({ status: 'skipped' }));
  });

  test('stores the steps ticked in its sheet with each completion', async () => {
    const { services } = await renderApp(createBuilder({ checklist: ['Hay', 'Water'] }, NAMES));
    await pressControl('button', 'More options: Feed');
    await pressCheckbox('Water');
    await pressControl('button', 'Mark 4 done');
    expect(listQueuedCompletions(services)).toMatchObject(Array(4).fill({ checklistDone: [false, true] }));
  });

  test("keeps one animal's note when all are checked off", async () => {
    const { services } = await renderApp(createBuilder({}, NAMES));
    await pressControl('button', /0 of 4 done/);
    await typeNote(/Bo/, 'Limping');
    await pressControl('button', /^Check off 4/);
    expect(listQueuedCompletions(services).map(({ note }) => note)).toEqual([
      undefined,
      'Limping',
      undefined,
      undefined,
    ]);
  });

  test('shows who checked it off and when', async () => {
    await renderApp(createBuilder({}, NAMES));
    await pressControl('button', /^Check off 4/);
    await advanceTime(3_000);
    expect(screen.getByText('4 rabbits · Done by Alex at 07:30')).toBeOnTheScreen();
  });

  test('can be unchecked at once after the toast has gone', async () => {
    await renderApp(createBuilder({}, NAMES));
    await pressControl('button', /^Check off 4/);
    await advanceTime(10_000);
    await pressControl('button', /Done by Alex/);
    await pressControl('button', 'Uncheck all 4');
    await pressControl('button', 'Yes, uncheck them');
    expect(screen.getByRole('button', { name: /^Check off 4/ })).toBeOnTheScreen();
  });
});
