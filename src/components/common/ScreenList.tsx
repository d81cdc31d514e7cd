import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../../theme/layout';

interface ScreenListProps<Item> extends Omit<FlashListProps<Item>, 'contentContainerStyle'> {
  ref?: Ref<FlashListRef<Item>>;
  horizontalPadding?: number;
}

/** A screen's virtualised body. Rows are recycled, so they must keep no state of their own. */
export function ScreenList<Item>({
  horizontalPadding = SPACING.gutter,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // The default keeps the scroll position, which hides a row that is inserted at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: horizontalPadding, paddingBottom: insets.bottom + SPACING.xl }}
      {...listProps}
    />
  );
}
