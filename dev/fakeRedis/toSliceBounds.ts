/** Converts inclusive indexes, negative from the end, to the arguments of `slice`. */
export const toSliceBounds = (start: number, stop: number, length: number): [number, number] => [
  start < 0 ? Math.max(0, length + start) : start,
  Math.max(0, (stop < 0 ? length + stop : stop) + 1),
];
