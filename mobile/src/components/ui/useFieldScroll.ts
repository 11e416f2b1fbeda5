import { useCallback, useRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface FieldScroll<Scrollable> {
  scrollViewRef: RefObject<Scrollable | null>;
  /** For the scroll view's only child, which must not be collapsable. */
  contentRef: RefObject<View | null>;
  scrollToField: (field: View) => void;
}

/** Scrolls a field to `topOffset` points below the top of a scroll view. */
export function useFieldScroll<Scrollable extends Pick<ScrollView, 'scrollTo'>>(
  topOffset: number,
): FieldScroll<Scrollable> {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<Scrollable>(null);
  const contentRef = useRef<View>(null);

  const scrollToField = useCallback(
    (field: View) => {
      if (contentRef.current) {
        field.measureLayout(contentRef.current, (_left, top) => {
          scrollViewRef.current?.scrollTo({
            y: Math.max(0, top - topOffset),
            animated: !isMotionReduced,
          });
        });
      }
    },
    [isMotionReduced, topOffset],
  );

  return { scrollViewRef, contentRef, scrollToField };
}
