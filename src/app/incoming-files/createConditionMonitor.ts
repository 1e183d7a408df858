type ConditionMonitor = {
  /** Resolves once `isMet` returns true, now or in a later `checkConditions`. */
  waitUntil: (isMet: () => boolean) => Promise<void>;
  checkConditions: () => void;
};

export const createConditionMonitor = (): ConditionMonitor => {
  const pendingConditions = new Set<{ isMet: () => boolean; resolve: () => void }>();

  const checkConditions = (): void => {
    for (const condition of pendingConditions) {
      if (!condition.isMet()) continue;
      pendingConditions.delete(condition);
      condition.resolve();
    }
  };

  return {
    checkConditions,
    waitUntil: (isMet) =>
      new Promise((resolve) => {
        pendingConditions.add({ isMet, resolve });
        checkConditions();
      }),
  };
};
