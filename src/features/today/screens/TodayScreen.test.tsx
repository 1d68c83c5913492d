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

async function pressCheckbox(name) {
  fireEvent.press(screen.getByRole('checkbox', { name }));
  await advanceTime(100);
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
