import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime, RecordBuilder, renderApp, TODAY } from '../../../../test/renderApp';

function createBuilder() {
  const builder = new RecordBuilder();
  builder.addRoutine([builder.addAnimal()], { startDate: TODAY });
  return builder;
}

test('one tap checks an item off while offline', async () => {
  await renderApp(createBuilder());
  fireEvent.press(screen.getByRole('checkbox', { name: /Feed for Pip/ }));
  await advanceTime(100);
  expect(screen.getByText('Pip · Done by Alex at 07:30')).toBeOnTheScreen();
});

test('an open item becomes 1 day late at midnight', async () => {
  await renderApp(createBuilder(), { now: `${TODAY}T23:59:00Z` });
  await advanceTime(60_000);
  expect(screen.getByText('1 day late')).toBeOnTheScreen();
});
