import type { LoadTestType } from "./loadTest";

type TestProcedure = {
  /** All charges are fired at one aim point, so they share a target and its photos. */
  hasSharedTarget: boolean;
  firingOrder: "sequential" | "round-robin";
  /** The initial text of the planner's shot count. */
  defaultShotCount: string;
  /** The angle that an empty impact canvas spans. A Ladder climbs further than a group spreads. */
  initialSpanMil: number;
};

/** How each type of test is fired. `variants.ts` declares what it varies. */
export const TEST_PROCEDURES: Record<LoadTestType, TestProcedure> = {
  ladder: {
    hasSharedTarget: true,
    firingOrder: "sequential",
    defaultShotCount: "1",
    initialSpanMil: 1.4,
  },
  ocw: {
    hasSharedTarget: false,
    firingOrder: "round-robin",
    defaultShotCount: "3",
    initialSpanMil: 0.7,
  },
  comparison: {
    hasSharedTarget: false,
    firingOrder: "sequential",
    defaultShotCount: "10",
    initialSpanMil: 1,
  },
};
