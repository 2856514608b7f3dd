import { useWindowDimensions } from "react-native";

const MIN_REGULAR_WIDTH = 360;

/** Returns true on a narrow phone, and on any phone whose font scale leaves as little room. */
export const useIsCompactWidth = (): boolean => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
};
