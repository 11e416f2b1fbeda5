import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { getPinMapComponent } from './PinMap';

let mockHasAndroidMapsKey = false;

jest.mock('expo-constants', () => ({
  get expoConfig() {
    return { extra: { hasAndroidMapsKey: mockHasAndroidMapsKey } };
  },
}));
jest.mock('react-native-maps', () => ({ __esModule: true, default: 'MapView', Marker: 'Marker' }));

it('is unavailable without a Google Maps key only on Android', () => {
  mockHasAndroidMapsKey = false;

  expect(getPinMapComponent() === null).toBe(Platform.OS === 'android');
});

it('moves the pin to a tapped coordinate', () => {
  mockHasAndroidMapsKey = true;
  const PinMap = getPinMapComponent() ?? (() => null);
  const onPinChange = jest.fn();
  render(<PinMap centre={{ lat: 41, lng: 19 }} spanKm={1} pin={null} onPinChange={onPinChange} />);

  fireEvent.press(screen.root, {
    nativeEvent: { coordinate: { latitude: 41.3, longitude: 19.8 } },
  });

  expect(onPinChange).toHaveBeenCalledWith({ lat: 41.3, lng: 19.8 });
});
