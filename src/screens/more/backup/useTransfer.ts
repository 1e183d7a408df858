import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo } from "react-native";

import { createProgressReporter, type ReportProgress } from "../../../services/backup";
import { describeFailure } from "./describeFailure";

type Direction = "export" | "import";
type Step = "collecting" | "writing" | "saving" | "sharing" | "checking" | "replacing";

export type TransferProgress = { step: Step; percent: number };
export type TransferFailure = { direction: Direction; message: string };

/** Shows the progress view for `step`, and returns the reporter that updates it. */
type StartStep = (step: Step) => ReportProgress;

/** Shows a rejection of `transfer` as a failure, unless it was cancelled. Ignores a second call. */
export type RunTransfer = (
  direction: Direction,
  transfer: (startStep: StartStep) => Promise<void>,
) => Promise<void>;

type Transfer = {
  progress: TransferProgress | undefined;
  failure: TransferFailure | undefined;
  runTransfer: RunTransfer;
  cancelTransfer: () => void;
};

/** Runs one export or import at a time. Unmounting cancels it. */
export const useTransfer = (): Transfer => {
  const [progress, setProgress] = useState<TransferProgress>();
  const [failure, setFailure] = useState<TransferFailure>();
  const abortController = useRef<AbortController>(undefined);

  useEffect(() => () => abortController.current?.abort(), []);

  const runTransfer: RunTransfer = async (direction, transfer) => {
    if (abortController.current) return;
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    const startStep: StartStep = (step) =>
      createProgressReporter(
        (fraction) => setProgress({ step, percent: Math.floor(fraction * 100) }),
        signal,
      );

    setFailure(undefined);
    try {
      await transfer(startStep);
    } catch (error) {
      if (signal.aborted) return;
      const message = describeFailure(error);
      setFailure({ direction, message });
      AccessibilityInfo.announceForAccessibility(message);
    } finally {
      abortController.current = undefined;
      setProgress(undefined);
    }
  };

  return { progress, failure, runTransfer, cancelTransfer: () => abortController.current?.abort() };
};
