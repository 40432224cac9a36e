import type { ComponentProps, ReactNode } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Leaves room under the caret for a field's error text. */
const CARET_CLEARANCE = 56;

/** A scroll view that keeps the focused input's caret above the keyboard. */
export function KeyboardAwareContainer(props: ComponentProps<typeof KeyboardAwareScrollView>): ReactNode {
  return (
    <KeyboardAwareScrollView bottomOffset={CARET_CLEARANCE} keyboardShouldPersistTaps="handled" {...props} />
  );
}
