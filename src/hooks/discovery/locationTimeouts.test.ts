import { act, renderHook } from '@testing-library/react-native';

import { createTestServices } from '@dev/testing/createTestServices';

import { findDevicePosition } from './useDevicePosition';
import { useMapLoadStatus } from './useMapLoadStatus';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('findDevicePosition', () => {
  test('uses the last known position without waiting for a new one', async () => {
    const { location } = createTestServices();
    location.getLastKnownPosition.mockResolvedValue({ lat: 53.48, lng: -2.23 });

    expect(await findDevicePosition(location)).toEqual({ lat: 53.48, lng: -2.23 });
    expect(location.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('resolves with null after 8 s without a position', async () => {
    const { location } = createTestServices();
    location.getCurrentPosition.mockReturnValue(new Promise(() => {}));
    const onResolve = jest.fn();
    void findDevicePosition(location).then(onResolve);

    await jest.advanceTimersByTimeAsync(7999);
    expect(onResolve).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResolve).toHaveBeenCalledWith(null);
  });

  test('resolves with null when location services are off', async () => {
    const { location } = createTestServices();
    location.getCurrentPosition.mockRejectedValue(new Error('Location services are disabled'));

    expect(await findDevicePosition(location)).toBeNull();
  });

  test('does not request a permission that was denied', async () => {
    const { location } = createTestServices();
    location.getPermission.mockResolvedValue('denied');

    await findDevicePosition(location);

    expect(location.requestPermission).not.toHaveBeenCalled();
  });
});

test('the map times out after 10 s without tiles, and recovers when they load', () => {
  const { result } = renderHook(useMapLoadStatus);

  act(() => jest.advanceTimersByTime(10_000));
  expect(result.current.hasTimedOut).toBe(true);
  act(() => result.current.markLoaded());
  expect(result.current.hasTimedOut).toBe(false);
});
