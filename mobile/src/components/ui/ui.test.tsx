import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';

import { renderScreen } from '../../../dev/testing/renderScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { showToast } from '../../stores/toastStore';
import { CityField, ConfirmationSheet, ErrorBoundary, StackHeader, Text } from '.';

describe('CityField', () => {
  function CityForm() {
    const [cityId, setCityId] = useState<number>();
    return <CityField label="City" value={cityId} onChange={setCityId} />;
  }

  it('shows the city that was found and selected', async () => {
    await renderScreen(CityForm);
    fireEvent.press(screen.getByRole('button', { name: 'City: Choose' }));

    fireEvent.changeText(screen.getByLabelText('Search for a city'), 'vlorë');
    fireEvent.press(screen.getByRole('radio'));

    expect(screen.getByRole('button', { name: 'City: Vlore' })).toBeOnTheScreen();
  });

  it('closes its sheet on the Android back button and consumes the press', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await renderScreen(CityForm);
    fireEvent.press(screen.getByRole('button', { name: 'City: Choose' }));
    platform.restore();
    const newestListener = addListener.mock.lastCall?.[1] as () => boolean;

    const isConsumed = await act(async () => newestListener());

    expect(isConsumed).toBe(true);
    expect(screen.queryByLabelText('Search for a city')).not.toBeOnTheScreen();
  });
});

describe('useDiscardConfirmation', () => {
  function EditedForm() {
    const { sheetProps } = useDiscardConfirmation(true);
    return (
      <>
        <StackHeader />
        <ConfirmationSheet {...sheetProps} />
      </>
    );
  }

  it.each([
    ['Keep editing', 'Tested'],
    ['Discard', 'Previous'],
  ])('after "%s" the current route is %s', async (answer, expected) => {
    const { getCurrentRoute } = await renderScreen(EditedForm);
    fireEvent.press(screen.getByRole('button', { name: 'Back' }));

    fireEvent.press(screen.getByRole('button', { name: answer }));

    expect(getCurrentRoute()).toMatchObject({ name: expected });
  });
});

describe('ToastHost', () => {
  it('announces the message to screen readers', async () => {
    await renderScreen(() => null);

    act(() => showToast('Job saved'));

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Job saved',
      { queue: true },
    );
  });
});

describe('ErrorBoundary', () => {
  it('renders its children again on retry', async () => {
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    const Content = jest.fn((): React.JSX.Element => {
      throw new Error('render failed');
    });
    await renderScreen(() => (
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    ));
    consoleError.mockRestore();
    Content.mockReturnValue(<Text>Recovered</Text>);

    fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
