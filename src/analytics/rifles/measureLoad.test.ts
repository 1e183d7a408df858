import { createLoadTest, createWeight } from "../../../test/factories/loadTest";
import { createSession, createSessionGroup } from "../../../test/factories/log";
import { createVelocityString } from "../../../test/factories/velocityString";
import { measureLoad } from "./measureLoad";

const LOAD = { id: "load-1" };
const CHARGE_LOAD = {
  id: "load-2",
  sourceChargeId: "test-1_1",
  recipe: { powder: "powder a", charge: createWeight("41.3") },
};

const indexById = (records) => new Map(records.map((record) => [record.id, record]));

const { test, charges } = createLoadTest({
  charges: [
    {
      shots: [
        { velocity: 700, impact: [-90, 0] },
        { velocity: 740, impact: [90, 0] },
      ],
    },
    {
      shots: [
        { velocity: 798, impact: [-10, 0] },
        { velocity: 800, impact: [10, 0] },
        { velocity: 802, impact: [300, 300], isFlyer: true },
      ],
    },
  ],
});

const createRecords = ({ sessions = [], strings = [] } = {}) => ({
  sessions: indexById(sessions),
  strings: indexById(strings),
  tests: indexById([test]),
  storedCharges: indexById(charges),
});

const measureGroups = (groups) =>
  measureLoad(LOAD, createRecords({ sessions: [createSession({ loadId: LOAD.id, groups })] }))
    .precision;

it("takes nothing from the tests of a load, or from the sessions of another", () => {
  const sessions = [createSession({ loadId: "load-2", groups: [createSessionGroup(20, 100)] })];

  expect(measureLoad(LOAD, createRecords({ sessions }))).toEqual({});
});

it("measures only the source charge, with its flyer in the velocities but not in the group", () => {
  expect(measureLoad(CHARGE_LOAD, createRecords())).toEqual({
    velocity: { latestMeanMps: 800, standardDeviationMps: 2, shotCount: 3 },
    precision: expect.objectContaining({
      dispersionMil: expect.closeTo(0.1, 9),
      shotCount: 2,
      groupCount: 1,
    }),
  });
});

it.each([{ charge: createWeight("41.5") }, { powder: "Powder B" }])(
  "ignores the source charge once the recipe has %j",
  (changes) => {
    const load = { ...CHARGE_LOAD, recipe: { ...CHARGE_LOAD.recipe, ...changes } };

    expect(measureLoad(load, createRecords())).toEqual({});
  },
);

it("pools each string about its own mean, and takes the mean of the newest", () => {
  const strings = [
    createVelocityString([849, 850, 851], { id: "older" }),
    createVelocityString([823, 830, 837, 700], { id: "newer", date: "2026-12-01T12:00:00.000Z" }),
    createVelocityString([700, 900], { id: "other", loadId: "load-2" }),
  ];
  strings[1].readings[3].isExcluded = true;

  // The variances are 1 and 49.
  expect(measureLoad(LOAD, createRecords({ strings })).velocity).toEqual({
    latestMeanMps: 830,
    standardDeviationMps: 5,
    shotCount: 6,
  });
});

it("pools groups at different distances as angles", () => {
  // Two shots that are d apart have a variance of d² / 4 on each axis: 0.01 and 0.04 MIL².
  const precision = measureGroups([
    createSessionGroup(20, 100, 2),
    createSessionGroup(120, 300, 2),
  ]);

  expect(precision).toMatchObject({
    dispersionMil: expect.closeTo(Math.sqrt(0.025), 9),
    shotCount: 4,
    groupCount: 2,
  });
});

describe("a group that was measured on a photo", () => {
  const impacts = [
    { x: -10, y: 0 },
    { x: 0, y: 0 },
    { x: 10, y: 0 },
  ];

  it("uses its holes", () => {
    const group = { ...createSessionGroup(20, 100, 3), photoMeasurement: { impacts } };

    expect(measureGroups([group]).dispersionMil).toBeCloseTo(Math.sqrt(0.02 / 4), 9);
  });

  it.each([
    ["size", createSessionGroup(30, 100, 3)],
    ["shot count", createSessionGroup(20, 100, 5)],
  ])("counts as typed after a change of its %s", (_field, group) => {
    expect(measureGroups([{ ...group, photoMeasurement: { impacts } }])).toEqual(
      measureGroups([group]),
    );
  });
});
