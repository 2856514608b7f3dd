/** Returns the largest length up to `maxLength` that `isShared` accepts, by binary search. */
const findSharedLength = (maxLength: number, isShared: (length: number) => boolean): number => {
  let lowerBound = 0;
  let upperBound = maxLength;
  while (lowerBound < upperBound) {
    const length = Math.ceil((lowerBound + upperBound) / 2);
    if (isShared(length)) {
      lowerBound = length;
    } else {
      upperBound = length - 1;
    }
  }
  return lowerBound;
};

/**
 * Returns the lengths of the prefix and the suffix that `left` and `right` share, which never
 * overlap. It compares slices natively, because a loop over a megabyte would block input.
 */
export const measureSharedEnds = (
  left: string,
  right: string,
): { prefixLength: number; suffixLength: number } => {
  const shorterLength = Math.min(left.length, right.length);
  const prefixLength = findSharedLength(
    shorterLength,
    (length) => left.slice(0, length) === right.slice(0, length),
  );
  const suffixLength = findSharedLength(
    shorterLength - prefixLength,
    (length) => left.slice(-length) === right.slice(-length),
  );
  return { prefixLength, suffixLength };
};
