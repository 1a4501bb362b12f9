import { fireEvent, render, screen } from '@testing-library/react-native';
import GoogleMap from 'react-native-maps';

import { GoogleMapView } from './GoogleMapView';

jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'GoogleMap',
  Marker: 'Marker',
  PROVIDER_GOOGLE: 'google',
}));

const CENTER = { lat: 51.5, lng: -0.1 };
const PIN = { id: 'moss', title: 'Moss', lat: 51.55, lng: -0.2 };

test('the initial region contains every pin', () => {
  render(<GoogleMapView center={CENTER} pins={[PIN]} />);

  const { initialRegion } = screen.UNSAFE_getByType(GoogleMap).props;
  expect(initialRegion.latitude + initialRegion.latitudeDelta / 2).toBeGreaterThan(PIN.lat);
  expect(initialRegion.longitude - initialRegion.longitudeDelta / 2).toBeLessThan(PIN.lng);
});

test('pressing a marker reports its pin ID', () => {
  const onPinPress = jest.fn();
  render(<GoogleMapView center={CENTER} pins={[PIN]} onPinPress={onPinPress} />);

  fireEvent.press(screen.getByLabelText('Moss'));

  expect(onPinPress).toHaveBeenCalledWith('moss');
});
