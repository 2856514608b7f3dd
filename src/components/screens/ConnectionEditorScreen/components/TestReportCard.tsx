import { clsx } from "clsx";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CircleDashed from "lucide-react-native/icons/circle-dashed";
import CircleX from "lucide-react-native/icons/circle-x";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, View } from "react-native";

import { summarizeTestReport } from "components/screens/ConnectionEditorScreen/summarizeTestReport";
import { Icon } from "components/ui/Icon";
import { Text } from "components/ui/Text";
import { useAnnouncement } from "components/ui/useAnnouncement";
import { formatLatency } from "helpers/format";
import { useColors } from "hooks/useTheme";
import { describeError } from "i18n/describeError";
import type { TestReport, TestStep } from "services/editor/testConnection";

const BORDER_CLASSES = {
  running: "border-border",
  passed: "border-green-solid",
  failed: "border-red-solid",
};

const STEP_ICONS = {
  pending: { icon: CircleDashed, color: "secondary" },
  passed: { icon: CircleCheck, color: "green" },
  failed: { icon: CircleX, color: "red" },
} as const;

type StepState = TestReport["state"] | "pending";

const StepRow = ({ step, state }: { step: TestStep; state: StepState }): ReactElement => {
  const { t } = useTranslation();
  const { secondary } = useColors();
  return (
    <View className="flex-row items-center gap-2">
      <View className="size-5 items-center justify-center">
        {state === "running" ? (
          <ActivityIndicator aria-hidden color={secondary} />
        ) : (
          <Icon size={16} {...STEP_ICONS[state]} />
        )}
      </View>
      <Text
        variant="label"
        color={state === "pending" ? "secondary" : "primary"}
        className="flex-1"
      >
        {t(`editor.test.steps.${step.name}`)}
      </Text>
      {step.durationMs !== undefined && (
        <Text variant="small" color="secondary" figures="tabular">
          {formatLatency(step.durationMs)}
        </Text>
      )}
      {state === "failed" && (
        <Text variant="small" color="red">
          {t("editor.test.failedStep")}
        </Text>
      )}
    </View>
  );
};

/** Each step with its time. A failed test ends at the step that failed, with its cause. */
export const TestReportCard = ({ report }: { report: TestReport }): ReactElement => {
  const { t } = useTranslation();
  const currentStep = report.steps.find((step) => step.durationMs === undefined);
  const errorText = report.error && describeError(report.error);
  const stateText = t(`editor.test.states.${report.state}`);
  useAnnouncement(report.state === "running" ? undefined : summarizeTestReport(report));

  const getStepState = (step: TestStep): StepState => {
    if (step.durationMs !== undefined) {
      return "passed";
    }
    return step === currentStep ? report.state : "pending";
  };

  return (
    <View
      role={report.state === "failed" ? "alert" : "status"}
      aria-label={stateText}
      className={clsx(
        "gap-2 rounded-card border bg-sheet px-3.5 py-3",
        BORDER_CLASSES[report.state],
      )}
    >
      {report.steps
        .filter((step) => !errorText || getStepState(step) !== "pending")
        .map((step) => (
          <StepRow key={step.name} step={step} state={getStepState(step)} />
        ))}
      {errorText && (
        <View className="gap-0.5 pl-7">
          <Text variant="label" color="red">
            {errorText.title}
          </Text>
          <Text variant="small" color="secondary" numberOfLines={6}>
            {errorText.message}
          </Text>
        </View>
      )}
    </View>
  );
};
