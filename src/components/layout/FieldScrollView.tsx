import {
  createContext,
  type Ref,
  type RefObject,
  useImperativeHandle,
  useRef,
} from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { spacing } from '../../themes/metrics';

/** A text field stores its view here for as long as it has the focus. */
export const FocusedFieldContext = createContext<RefObject<View | null> | null>(
  null,
);

export interface FieldScrollViewProps extends Omit<
  ScrollViewProps,
  'onLayout' | 'onScroll'
> {
  ref?: Ref<ScrollView | null>;
}

/**
 * Keeps the focused text field and its message in view when the keyboard reduces the
 * height. iOS does not do so for a multiline input, and Android only for the caret.
 */
export function FieldScrollView({
  ref,
  children,
  ...scrollViewProps
}: FieldScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const focusedFieldRef = useRef<View>(null);
  const scrollOffset = useRef(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(
    ref,
    () => scrollViewRef.current,
  );

  function revealFocusedField() {
    const scrollView = scrollViewRef.current;
    focusedFieldRef.current?.measureInWindow((_x, top, _width, height) => {
      scrollView
        ?.getNativeScrollRef()
        ?.measureInWindow((_viewX, viewTop, _viewWidth, viewHeight) => {
          const overflow = top + height + spacing.sm - (viewTop + viewHeight);
          if (overflow > 0) {
            scrollView.scrollTo({ y: scrollOffset.current + overflow });
          }
        });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      {...scrollViewProps}
      onLayout={revealFocusedField}
      onScroll={({ nativeEvent }) => {
        scrollOffset.current = nativeEvent.contentOffset.y;
      }}
    >
      <FocusedFieldContext value={focusedFieldRef}>
        {children}
      </FocusedFieldContext>
    </ScrollView>
  );
}
