import { renderHook } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Dimensions, Platform } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { setReducedMotion } from '../../dev/testing/reducedMotion';
import { TYPOGRAPHY } from '../theme';
import { useFormOptions } from './Stack';
import { useTabBarOptions } from './tabOptions';

describe('the height of the tab bar', () => {
  function measureHeight({ bottomInset = 0, fontScale = 1 } = {}) {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });
    const insets = { top: 0, right: 0, bottom: bottomInset, left: 0 };
    const { result, unmount } = renderHook(useTabBarOptions, {
      wrapper: ({ children }: PropsWithChildren) => (
        <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
      ),
    });
    unmount();
    return (result.current.tabBarStyle as { height: number }).height;
  }

  it('includes the bottom inset', () => {
    expect(measureHeight({ bottomInset: 34 }) - measureHeight()).toBe(34);
  });

  it('grows with the labels, which only Android scales', () => {
    const expected = Platform.OS === 'android' ? TYPOGRAPHY.tabLabel.lineHeight : 0;

    expect(measureHeight({ fontScale: 2 }) - measureHeight()).toBe(expected);
  });

  it('does not shrink with a small font', () => {
    expect(measureHeight({ fontScale: 0.85 })).toBe(measureHeight());
  });
});

it.each([
  ['slide_from_bottom', false],
  ['fade', true],
])('opens a form with %s when reduced motion is %s', (expected, isReduced) => {
  setReducedMotion(isReduced);

  expect(renderHook(useFormOptions).result.current.animation).toBe(expected);
});
