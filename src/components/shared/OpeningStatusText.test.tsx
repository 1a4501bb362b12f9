import '@/lib/i18n';

import { act, render, screen } from '@testing-library/react-native';

import type { OpeningStatus } from '@/lib/api/generated';

import { OpeningStatusText } from './OpeningStatusText';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-11T14:59:00Z') }));
afterEach(() => jest.useRealTimers());

function renderStatus(values: Partial<OpeningStatus>) {
  render(
    <OpeningStatusText
      status={{ state: 'open', changesAt: null, changeTime: null, changeDay: null, ...values }}
    />,
  );
}

test.each<[string, Partial<OpeningStatus>]>([
  ['Open · closes 15:00', { state: 'open', changeTime: '15:00' }],
  ['Closed · opens 18:00', { state: 'closed', changeTime: '18:00' }],
  ['Closed · opens Mon 09:00', { state: 'closed', changeTime: '09:00', changeDay: 0 }],
  ['Open 24 hours', { state: 'always_open' }],
  ['Hours not listed', { state: 'not_listed' }],
])('reads "%s"', (expectedText, status) => {
  renderStatus(status);

  expect(screen.root).toHaveTextContent(expectedText);
});

test('a status disappears at the instant of its next change', () => {
  renderStatus({ changeTime: '15:00', changesAt: '2027-01-11T15:00:00Z' });
  expect(screen.getByText('Open')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(60_000));

  expect(screen.queryByText('Open')).not.toBeOnTheScreen();
});
