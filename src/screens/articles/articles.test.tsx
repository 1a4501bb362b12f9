import { renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

async function openEditor() {
  const server = await startTestServer();
  const article = server.articles.saveArticle({ title: 'Bins' });
  const user = server.state.createUser({ isReviewer: true });
  const app = await renderApp(server, { user, path: `/article-editor?articleId=${article.id}` });
  fireEvent.changeText(await screen.findByLabelText('Title'), 'Better bins');
  return { server, app, article };
}

test('a manager can filter by topic and has no editing controls', async () => {
  const server = await startTestServer();
  server.articles.saveArticle({ title: 'Bins' });
  await renderApp(server, { user: server.state.createUser(), path: '/articles' });
  await screen.findByText('Bins');

  await userEvent.press(screen.getByRole('checkbox', { name: 'Energy' }));

  await waitFor(() =>
    expect(server.getRequests('GET', '/v1/articles').at(-1)?.query.getAll('topic')).toEqual([
      'energy',
    ]),
  );
  expect(screen.queryByRole('button', { name: 'New article' })).toBeNull();
});

test('a diner is told that the hub is for venue owners', async () => {
  const server = await startTestServer();
  server.refuseRequests('GET', '/v1/articles', 403, { code: 'forbidden', message: 'Forbidden.' });

  await renderApp(server, { user: server.state.createUser(), path: '/articles' });

  expect(await screen.findByText('For venue owners')).toBeOnTheScreen();
});

test('a link to the editor shows no form to a user who is not a reviewer', async () => {
  const server = await startTestServer();

  await renderApp(server, { user: server.state.createUser(), path: '/article-editor' });

  expect(await screen.findByText('For reviewers')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('a new article needs a title and a topic before it is sent', async () => {
  const server = await startTestServer();
  await renderApp(server, {
    user: server.state.createUser({ isReviewer: true }),
    path: '/article-editor',
  });

  await pressButton('Publish');

  expect(await screen.findByText('Give the article a title.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a topic.')).toBeOnTheScreen();
  expect(server.getRequests('POST', '/v1/articles')).toEqual([]);
});

test('saving offline says so and keeps the text', async () => {
  const { app } = await openEditor();
  await app.setOnline(false);

  await pressButton('Save');

  expect(await screen.findByText(/needs a network connection/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Better bins');
});

test('after a conflict the reviewer can save over the newer version', async () => {
  const { server, article } = await openEditor();
  server.articles.saveArticle({ title: 'Their title' }, article.id);
  const stopRefusing = server.refuseRequests('PUT', '/v1/articles/{articleId}', 409, {
    code: 'article_changed',
    message: 'Changed.',
  });
  await pressButton('Save');
  await screen.findByText('This article has changed');
  stopRefusing();

  await pressButton('Save my version');

  await screen.findByRole('heading', { name: 'Better bins' });
  expect(server.getRequests('PUT', '/v1/articles').map((request) => request.body)).toMatchObject([
    { title: 'Better bins', version: 1 },
    { title: 'Better bins', version: 2 },
  ]);
});
