import { screen } from '@testing-library/react-native';
import { newOwner } from '../../test/owner';
import { renderApp } from '../../test/render-app';

test('opens', async () => {
  const owner = await newOwner();
  await owner.addJob();
  await renderApp(owner, 'Settings');
  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
