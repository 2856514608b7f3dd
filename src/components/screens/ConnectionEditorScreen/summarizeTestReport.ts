import { formatLatency } from "helpers/format";
import { describeError } from "i18n/describeError";
import { i18n } from "i18n/i18n";
import type { TestReport, TestStep } from "services/editor/testConnection";

const describeStep = ({ name, durationMs }: TestStep): string => {
  const result =
    durationMs === undefined ? i18n.t("editor.test.failedStep") : formatLatency(durationMs);
  return `${i18n.t(`editor.test.steps.${name}`)}: ${result}`;
};

/** Returns what a screen reader says of a finished `report`: its last step, and any error. */
export const summarizeTestReport = ({ state, steps, error }: TestReport): string => {
  const lastStep = steps.find(({ durationMs }) => durationMs === undefined) ?? steps.at(-1);
  return [
    i18n.t(`editor.test.states.${state}`),
    lastStep && describeStep(lastStep),
    error && i18n.t("editor.errors.causeAndAction", describeError(error)),
  ]
    .filter(Boolean)
    .join(". ");
};
