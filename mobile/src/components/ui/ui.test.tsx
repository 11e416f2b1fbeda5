import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { useController, useForm } from 'react-hook-form';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { pressButton } from '../../../dev/testing/interactions';
import { setReducedMotion } from '../../../dev/testing/reducedMotion';
import { renderScreen } from '../../../dev/testing/renderScreen';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { showToast } from '../../stores/toastStore';
import { SPACING } from '../../theme';
import {
  Button,
  ConfirmationSheet,
  ErrorBanner,
  ErrorBoundary,
  Field,
  FieldError,
  FormScreen,
  Screen,
  ScreenFooter,
  Spinner,
  StackHeader,
  Text,
} from '.';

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
    await pressButton('Back');

    await pressButton(answer);

    expect(getCurrentRoute()).toMatchObject({ name: expected });
  });
});

describe('FormScreen', () => {
  function CityForm() {
    const { control, handleSubmit } = useForm<{ city: string }>();
    const { ref } = useController({ control, name: 'city', rules: { required: true } }).field;
    return (
      <FormScreen footer={<Button label="Save" onPress={handleSubmit(jest.fn())} />}>
        <Field ref={ref} label="City">
          {null}
        </Field>
      </FormScreen>
    );
  }

  it.each([false, true])('scrolls to an invalid field, reduced motion %s', async (isReduced) => {
    setReducedMotion(isReduced);
    await renderAsync(<CityForm />);
    jest
      .mocked(View.prototype.measureLayout)
      .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 400, 320, 52));

    await pressButton('Save');

    const expected = { y: 400 - SPACING.lg, animated: !isReduced };
    expect(screen.UNSAFE_getByType(ScrollView).instance.scrollTo).toHaveBeenCalledWith(expected);
  });
});

describe('Button', () => {
  it('ignores a press while it is submitting', async () => {
    const onPress = jest.fn();
    await renderAsync(<Button label="Save" isSubmitting onPress={onPress} />);

    await pressButton('Save');

    expect(onPress).not.toHaveBeenCalled();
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

  it('dismisses the toast on a tap', async () => {
    await renderScreen(() => null);
    act(() => showToast('Job saved'));

    fireEvent.press(screen.getByText('Job saved'));

    expect(screen.queryByText('Job saved')).not.toBeOnTheScreen();
  });
});

describe('failures', () => {
  it.each([
    ['FieldError', FieldError],
    ['ErrorBanner', ErrorBanner],
  ])('%s announces its message to screen readers', async (_name, Failure) => {
    await renderAsync(<Failure message="Enter a title." />);

    expect(AccessibilityInfo.announceForAccessibilityWithOptions).toHaveBeenCalledWith(
      'Enter a title.',
      { queue: true },
    );
  });
});

describe('Spinner', () => {
  it('is a named progress indicator', async () => {
    await renderAsync(<Spinner />);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
  });
});

describe('Text', () => {
  it('follows the system font scale up to 200%', async () => {
    await renderAsync(<Text>Barista</Text>);

    expect(screen.getByText('Barista')).toHaveProp('maxFontSizeMultiplier', 2);
  });
});

describe('safe areas', () => {
  async function renderWithInsets(element: React.JSX.Element) {
    const insets = { top: 47, bottom: 34, left: 0, right: 0 };
    await renderAsync(<SafeAreaInsetsContext value={insets}>{element}</SafeAreaInsetsContext>);
  }

  it('keeps a Screen below the status bar', async () => {
    await renderWithInsets(<Screen>{null}</Screen>);

    expect(screen.root).toHaveStyle({ paddingTop: 47 });
  });

  it('keeps a ScreenFooter above the home indicator', async () => {
    await renderWithInsets(<ScreenFooter />);

    expect(screen.root).toHaveStyle({ paddingBottom: 34 + SPACING.md });
  });
});

describe('ErrorBoundary', () => {
  it('renders its children again on retry', async () => {
    jest.spyOn(console, 'error').mockImplementation();
    const Content = jest.fn((): React.JSX.Element => {
      throw new Error('render failed');
    });
    await renderScreen(() => (
      <ErrorBoundary>
        <Content />
      </ErrorBoundary>
    ));
    Content.mockReturnValue(<Text>Recovered</Text>);

    await pressButton('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
