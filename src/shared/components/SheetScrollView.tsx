import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import {Keyboard, TextInput, View, type LayoutChangeEvent} from 'react-native';
import {styles} from '../styles/Sheet.styles';

/** Leaves room for the field's border and error message. */
const FIELD_MARGIN = 28;

interface SheetScrollViewProps {
  children: ReactNode;
  scrollResetKey: number | undefined;
  onContentHeightChange: (height: number) => void;
}

/** Scrolls to the focused field when the keyboard shortens the sheet, which iOS does not do. */
export function SheetScrollView({
  children,
  scrollResetKey,
  onContentHeightChange,
}: SheetScrollViewProps): ReactElement {
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);
  const viewportHeight = useRef(0);

  const revealFocusedField = useCallback(() => {
    if (!Keyboard.isVisible() || !content.current) {
      return;
    }
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) =>
        scrollView.current?.scrollTo({
          y: Math.max(0, top + height + FIELD_MARGIN - viewportHeight.current),
        }),
    );
  }, []);

  useEffect(() => {
    const subscription = Keyboard.addListener(
      'keyboardDidShow',
      revealFocusedField,
    );
    return () => subscription.remove();
  }, [revealFocusedField]);

  useEffect(() => {
    if (scrollResetKey) {
      scrollView.current?.scrollTo({y: 0});
    }
  }, [scrollResetKey]);

  function handleViewportLayout({nativeEvent}: LayoutChangeEvent): void {
    viewportHeight.current = nativeEvent.layout.height;
    revealFocusedField();
  }

  return (
    <View onLayout={handleViewportLayout} style={styles.viewport}>
      <BottomSheetScrollView
        ref={scrollView}
        keyboardShouldPersistTaps="handled">
        <View
          ref={content}
          onLayout={({nativeEvent}) =>
            onContentHeightChange(nativeEvent.layout.height)
          }
          style={styles.content}>
          {children}
        </View>
      </BottomSheetScrollView>
    </View>
  );
}
