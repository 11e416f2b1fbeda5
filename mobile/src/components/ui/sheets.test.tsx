import { StackActions, useNavigation } from '@react-navigation/native';
import {
  act,
  fireEventAsync,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform, ScrollView, View } from 'react-native';

import { pressButton, typeText } from '../../../dev/testing/interactions';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useSheet } from '../../hooks/useSheet';
import { HEIGHT } from '../../theme';
import { Button, CityField, Sheet, TextField } from '.';

const itOnAndroid = Platform.OS === 'android' ? it : it.skip;

function FilterScreen() {
  const navigation = useNavigation();
  const sheet = useSheet();
  const [cityId, setCityId] = useState<number>();
  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <Sheet {...sheet.sheetProps} title="Filters">
        <CityField label="City" value={cityId} onChange={setCityId} />
        <TextField label="Pay" value="" />
        <Button
          label="Navigate"
          onPress={() => navigation.dispatch(StackActions.push('Previous'))}
        />
      </Sheet>
    </>
  );
}

beforeEach(async () => {
  await renderScreen(FilterScreen);
});

it('shows the city that was found and selected in the picker', async () => {
  await pressButton('Open');
  await pressButton('City: Choose');

  await typeText('Search for a city', 'vlorë');
  await fireEventAsync.press(screen.getByRole('radio'));

  expect(screen.getByRole('button', { name: 'City: Vlore' })).toBeOnTheScreen();
});

it('announces its title to screen readers', async () => {
  await pressButton('Open');

  expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith('Filters', {
    queue: true,
  });
});

it('is hidden from screen readers under another sheet', async () => {
  await pressButton('Open');
  const title = screen.getByText('Filters');

  await pressButton('City: Choose');

  expect(isHiddenFromAccessibility(title)).toBe(true);
});

it('closes when another screen covers its own', async () => {
  await pressButton('Open');

  await pressButton('Navigate');

  expect(screen.queryByText('Filters', { includeHiddenElements: true })).toBeNull();
});

itOnAndroid('closes on the back button and consumes the press', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton('Open');
  const newestListener = addListener.mock.lastCall?.[1] as () => boolean;

  const isConsumed = await act(async () => newestListener());

  expect(isConsumed).toBe(true);
  expect(screen.queryByText('Filters')).toBeNull();
});

it('scrolls the focused field under its header when the keyboard shrinks it', async () => {
  await pressButton('Open');
  await fireEventAsync(screen.getByLabelText('Pay'), 'focus');
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 400, 320, 52));
  const scrollView = screen.UNSAFE_getByType(ScrollView);

  await fireEventAsync(scrollView, 'layout', { nativeEvent: { layout: { height: 300 } } });

  const expected = { y: 400 - HEIGHT.touchTarget, animated: true };
  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith(expected);
});
