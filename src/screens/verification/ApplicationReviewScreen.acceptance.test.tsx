import { renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { screen, userEvent } from '@testing-library/react-native';

async function openApplication() {
  const server = await startTestServer();
  const venue = server.state.createVenue({ name: 'Moss' });
  const application = server.verification.submitApplication(venue.id);
  await renderApp(server, {
    user: server.state.createUser({ isReviewer: true }),
    path: '/applications',
  });
  await userEvent.press(await screen.findByText('Moss'));
  await screen.findByText('Evidence for waste');
  return { server, venue, application };
}

async function chooseScores(scores: number[]) {
  for (const [categoryIndex, score] of scores.entries()) {
    const options = screen.getAllByRole('radio', { name: new RegExp(`^${score}:`) });
    await userEvent.press(options[categoryIndex]!);
  }
}

test('acceptance check 9: scoring 4, 4, 5, 3, 4 and approving verifies the venue at 4.0', async () => {
  const { venue } = await openApplication();
  await chooseScores([4, 4, 5, 3, 4]);

  await pressButton('Approve');

  expect(await screen.findByText('Moss is verified')).toBeOnTheScreen();
  expect(venue.rating).toBe(4);
});

test('the running mean counts a score of 0', async () => {
  await openApplication();

  await chooseScores([0, 3]);

  expect(screen.getByLabelText('Mean 1.5, 2 of 5 scored')).toBeOnTheScreen();
});

test('approval below 2.5 asks before it is sent', async () => {
  const { application } = await openApplication();
  await chooseScores([2, 2, 2, 3, 3]);

  await pressButton('Approve');

  expect(await screen.findByText('Approve with a rating of 2.4?')).toBeOnTheScreen();
  expect(application.decision).toBe('pending');
});

test('the second reviewer to decide sees the first decision', async () => {
  const { server, application } = await openApplication();
  await chooseScores([4, 4, 4, 4, 4]);
  server.verification.decideApplication(application.id, {
    decision: 'rejected',
    comment: 'No records',
  });
  server.refuseRequests('POST', '/v1/verification-applications/{applicationId}/decision', 409, {
    code: 'application_decided',
    message: 'This application has already been decided.',
  });

  await pressButton('Approve');

  expect(await screen.findByText(/This application was rejected on/)).toBeOnTheScreen();
});
