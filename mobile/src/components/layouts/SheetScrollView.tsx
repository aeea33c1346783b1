import { BottomSheetScrollView, type BottomSheetScrollViewMethods } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, TextInput, View } from 'react-native';
import { InSheetContext } from '../ui/Input';

// Room above a field for its label and, over the first field, the sheet's title.
const ABOVE_FIELD = 96;

/** A sheet too tall to rise above the keyboard shrinks, so this scrolls to the focused field. */
export function SheetScrollView({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      // A field that is not in this sheet cannot be measured against it, and nothing scrolls.
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(top - ABOVE_FIELD, 0) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
      <View ref={content}>
        <InSheetContext value>{children}</InSheetContext>
      </View>
    </BottomSheetScrollView>
  );
}
