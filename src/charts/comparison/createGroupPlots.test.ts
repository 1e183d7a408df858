import { createGroupPlots } from "./createGroupPlots";

it("centres each group, with y down, at the scale of the widest", () => {
  const groups = [
    [
      { x: 5, y: 110 },
      { x: 5, y: 90 },
    ],
    [
      { x: -20, y: 0 },
      { x: 20, y: 0 },
    ],
  ];

  expect(createGroupPlots(groups)).toEqual({
    ringDiameter: 20,
    ringRadius: 21,
    holesByGroup: [
      [
        { x: 0, y: -21 },
        { x: 0, y: 21 },
      ],
      [
        { x: -42, y: 0 },
        { x: 42, y: 0 },
      ],
    ],
  });
});
