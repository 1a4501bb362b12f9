import { renderApp, startTestServer } from '@dev/testing';
import { pressButton } from '@dev/testing/pressButton';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Opens the form for a new dish, and enters a name and `price`. */
async function enterDish(price: string) {
  const server = await startTestServer();
  const user = server.state.createUser();
  const venue = server.state.createVenue({ ownerId: user.id });
  const menu = server.menus.createMenu(venue.id, 'Lunch');
  await renderApp(server, { user, path: `/my-venues/${venue.id}/menus` });
  await pressButton('Add dish to Lunch');
  fireEvent.changeText(await screen.findByLabelText('Dish name'), 'Soup');
  fireEvent.changeText(screen.getByLabelText('Price'), price);
  return menu;
}

test('a price with three decimals is refused with the reason', async () => {
  const menu = await enterDish('4.555');

  await pressButton('Save dish');

  expect(await screen.findByText(/no more than two digits for the pence/)).toBeOnTheScreen();
  expect(menu.dishes).toEqual([]);
});

test.each([
  ['Not provided', null],
  ['None of the 14', []],
])('the allergen choice %p is sent as %p', async (choice, allergens) => {
  const menu = await enterDish('£4.5');
  await userEvent.press(screen.getByRole('radio', { name: choice }));

  await pressButton('Save dish');

  await screen.findByText('Soup saved');
  expect(menu.dishes).toMatchObject([{ pricePence: 450, allergens }]);
});

test('saving and adding another lists the dish and clears the form', async () => {
  await enterDish('4.50');

  await pressButton('Save and add another');

  expect(
    await screen.findByLabelText('Edit Soup, £4.50', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Dish name')).toHaveDisplayValue('');
});

test('closing a changed dish asks first', async () => {
  await enterDish('4.50');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('closing a changed menu name asks first', async () => {
  const server = await startTestServer();
  const user = server.state.createUser();
  const venue = server.state.createVenue({ ownerId: user.id });
  await renderApp(server, { user, path: `/my-venues/${venue.id}/menus` });
  await pressButton('Add a menu');
  fireEvent.changeText(await screen.findByLabelText('Menu name'), 'Brunch');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
