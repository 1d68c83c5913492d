import { screen } from '@testing-library/react-native';

import { RecordBuilder, renderApp } from '../../test/renderApp';

test('the Shifts tab counts the volunteers who wait for approval', async () => {
  const builder = new RecordBuilder();
  builder.addMember({ role: 'volunteer', status: 'pending' });
  await renderApp(builder, { groupType: 'rescue' });
  expect(screen.getByRole('tab', { name: 'Shifts, 1 waiting for approval' })).toHaveTextContent(/1/);
});
