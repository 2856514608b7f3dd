import { render } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import { TestReportCard } from "components/screens/ConnectionEditorScreen/components/TestReportCard";
import { TransportError } from "helpers/TransportError";
import { describeError } from "i18n/describeError";
import { i18n } from "i18n/i18n";
import type { TestReport } from "services/editor/testConnection";

const getSpokenTexts = (report: TestReport) => {
  const spokenTexts: string[] = [];
  jest
    .mocked(AccessibilityInfo.announceForAccessibility)
    .mockImplementation((text) => spokenTexts.push(text));
  render(
    <I18nextProvider i18n={i18n}>
      <TestReportCard report={report} />
    </I18nextProvider>,
  );
  return spokenTexts;
};

it("announces nothing while the test runs", () => {
  expect(getSpokenTexts({ state: "running", steps: [{ name: "tcp" }] })).toEqual([]);
});

it("announces the latency of a passed test", () => {
  const steps = [
    { name: "tcp", durationMs: 30 },
    { name: "ping", durationMs: 12 },
  ] as const;
  expect(getSpokenTexts({ state: "passed", steps })).toEqual(["Test passed. PING: 12 ms"]);
});

it("announces the failed step and what to do next", () => {
  const steps = [{ name: "ssh", durationMs: 30 }, { name: "tcp" }, { name: "ping" }] as const;
  const error = new TransportError("connectTimeout", "timeout", { host: "cache", port: 6379 });
  const { title, message } = describeError(error);
  expect(getSpokenTexts({ state: "failed", steps, error })).toEqual([
    `Test failed. TCP connection: Failed. ${title}. ${message}`,
  ]);
});
