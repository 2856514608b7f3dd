import { useEffect, useState } from "react";
import { type ComposedGesture, Gesture } from "react-native-gesture-handler";

import { type PlottedPoint, findNearestPoint } from "components/screens/MonitorScreen/chartLayout";

/** How long a point stays selected after the finger has lifted. */
const SELECTION_TIMEOUT_MS = 4000;
/** A drag selects after this horizontal distance in points, and scrolls after this vertical one. */
const DRAG_THRESHOLD = 8;

interface PointSelection {
  selectedPoint: PlottedPoint | undefined;
  gesture: ComposedGesture;
}

/** Selects the point nearest to a tap or a horizontal drag. */
export const usePointSelection = (points: readonly PlottedPoint[]): PointSelection => {
  const [selection, setSelection] = useState<{ time: number | undefined; isHeld: boolean }>();

  useEffect(() => {
    if (!selection || selection.isHeld) {
      return undefined;
    }
    const timer = setTimeout(() => setSelection(undefined), SELECTION_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [selection]);

  const getTime = (x: number): number | undefined => findNearestPoint(points, x)?.time;
  const holdPoint = ({ x }: { x: number }): void =>
    setSelection({ time: getTime(x), isHeld: true });
  const releasePoint = ({ x }: { x: number }): void =>
    setSelection({ time: getTime(x), isHeld: false });

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .failOffsetY([-DRAG_THRESHOLD, DRAG_THRESHOLD])
    .onUpdate(holdPoint)
    .onEnd(releasePoint);
  const tap = Gesture.Tap().runOnJS(true).maxDistance(DRAG_THRESHOLD).onStart(releasePoint);

  return {
    selectedPoint: points.find(({ time }) => time === selection?.time),
    gesture: Gesture.Race(drag, tap),
  };
};
