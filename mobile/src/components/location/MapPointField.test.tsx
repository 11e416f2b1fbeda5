import { fireEventAsync, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

import { createFakeDependencies } from '../../../dev/testing/fakeDependencies';
import { pressButton } from '../../../dev/testing/interactions';
import { setReducedMotion } from '../../../dev/testing/reducedMotion';
import { renderScreen } from '../../../dev/testing/renderScreen';
import type { Position } from '../../lib/position';
import { MapPointField } from './MapPointField';

const TIRANA_ID = 1;
const POINT_IN_TIRANA = { lat: 41.32, lng: 19.82 };
const POINT_IN_SARANDA = { lat: 39.87, lng: 20.01 };
const PinMap = () => null;
const onChange = jest.fn();

async function openMap() {
  await renderScreen(() => <MapPointField cityId={TIRANA_ID} value={null} onChange={onChange} />, {
    dependencies: { ...createFakeDependencies(), PinMap },
  });
  await pressButton('Choose on map');
}

function movePin(position: Position) {
  return fireEventAsync(screen.UNSAFE_getByType(PinMap), 'pinChange', position);
}

it('returns the confirmed point', async () => {
  await openMap();
  await movePin(POINT_IN_TIRANA);

  await pressButton('Use this point');

  expect(onChange).toHaveBeenCalledWith(POINT_IN_TIRANA);
});

it('cannot confirm a point more than 50 km from the city', async () => {
  await openMap();

  await movePin(POINT_IN_SARANDA);

  expect(screen.getByRole('button', { name: 'Use this point' })).toBeDisabled();
});

it('closes the map without a change on Android’s back button', async () => {
  await openMap();
  await movePin(POINT_IN_TIRANA);

  await fireEventAsync(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Mark the workplace')).not.toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});

it('opens the map without an animation when motion is reduced', async () => {
  setReducedMotion(true);

  await openMap();

  expect(screen.UNSAFE_getByType(Modal).props.animationType).toBe('none');
});
