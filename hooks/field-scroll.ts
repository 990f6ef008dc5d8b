import { useRef } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/spacing';

/** Scrolls to a field, which must be a direct child of the scroll view that has `scrollRef`. */
export function useFieldScroll<Field extends string>() {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const fieldOffsets = useRef(new Map<Field, number>());

  function recordFieldLayout(field: Field, { nativeEvent }: LayoutChangeEvent): void {
    fieldOffsets.current.set(field, nativeEvent.layout.y);
  }

  function scrollToField(field: Field): void {
    const offset = fieldOffsets.current.get(field) ?? 0;

    scrollRef.current?.scrollTo({ y: Math.max(0, offset - spacing.xl) });
  }

  return { scrollRef, recordFieldLayout, scrollToField };
}
