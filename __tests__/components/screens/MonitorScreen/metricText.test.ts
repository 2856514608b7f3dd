import { formatPercent } from "components/screens/MonitorScreen/metricText";

it.each([
  [0, "0%"],
  [0.0004, "<0.1%"],
  [0.756, "75.6%"],
  [0.9996, ">99.9%"],
  [1, "100%"],
])("shows the ratio %d as %s", (ratio, expected) => {
  expect(formatPercent(ratio)).toBe(expected);
});
