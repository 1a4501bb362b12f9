import { createTestServices, renderApp, startTestServer } from '@dev/testing';
import { screen, userEvent } from '@testing-library/react-native';

test('the app opens on the Discover tab', async () => {
  await renderApp(await startTestServer());

  expect(await screen.findByRole('tab', { name: 'Discover' })).toBeSelected();
});
