import type { ReactElement, Ref } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

/** Distance kept between the caret and the keyboard. It exceeds the height of an `ActionBar`. */
const CARET_BOTTOM_OFFSET = 110;

interface FormScrollViewProps extends ScrollViewProps {
  ref?: Ref<KeyboardAwareScrollViewRef>;
}

/**
 * Keeps the caret, and the end of the content, above the keyboard. Neither platform resizes the window for it,
 * so a list on a screen with an input passes this as `renderScrollComponent`.
 */
export function FormScrollView(scrollViewProps: FormScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...scrollViewProps} bottomOffset={CARET_BOTTOM_OFFSET} />;
}
