import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useCallback, useEffect, useRef, useState } from "react";
import type { NativeScrollEvent, NativeSyntheticEvent } from "react-native";

import type { ScrollbackEntry } from "services/terminal/scrollback";

/** Within this distance in points from the end, the list counts as showing the newest output. */
const END_THRESHOLD = 120;

interface FollowOutput<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  isAtEnd: boolean;
  scrollToEnd: () => void;
  /** For content that grows below the viewport, which fires no scroll event. */
  leaveEnd: () => void;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  handleLayout: () => void;
}

/** Scrolls to each new command and reply, and keeps the end in view when the keyboard opens. */
export const useFollowOutput = <Item>(
  newestEntry: ScrollbackEntry | undefined,
): FollowOutput<Item> => {
  const listRef = useRef<FlashListRef<Item>>(null);
  const [isAtEnd, setIsAtEnd] = useState(true);
  const scrollToEnd = useCallback(() => {
    listRef.current?.scrollToEnd({ animated: false });
  }, []);

  const leaveEnd = useCallback(() => setIsAtEnd(false), []);

  // Expanding an entry changes none of these, so the list stays where the user is reading.
  useEffect(scrollToEnd, [scrollToEnd, newestEntry?.id, newestEntry?.output, newestEntry?.error]);

  return {
    listRef,
    isAtEnd,
    scrollToEnd,
    leaveEnd,
    handleScroll: ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) =>
      setIsAtEnd(contentSize.height - contentOffset.y - layoutMeasurement.height < END_THRESHOLD),
    handleLayout: () => {
      if (isAtEnd) {
        scrollToEnd();
      }
    },
  };
};
