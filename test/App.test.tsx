import { screen } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('a stored session opens the app on the Map tab', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeSelected();
});
