import type { HelpArticle } from "../../helpArticle";

export const solverArticles = {
  solver: {
    title: "Reading the solver",
    summary: "Set the distance and the conditions. The correction updates as you go.",
    sections: [
      {
        heading: "The correction",
        body: "The big figures are what to dial or hold, in your scope's unit. UP 4.7 means the shot would land low, so dial up or hold over by 4.7. RIGHT means dial or hold right. Clicks, the other angular unit and the distance on the target are underneath.",
      },
      {
        heading: "Distance",
        body: "Drag the ruler, press minus or plus, or tap the number and type. Use the straight-line distance from your rangefinder, not its angle-corrected one, if you also enter a shot angle. Tap any underlined unit to change it.",
      },
      {
        heading: "Wind",
        body: "Tap Wind. The direction is where the wind comes from, with the target at 12 o'clock. A wind from 3 o'clock (90°) pushes the shot left, so the correction is to the right.",
      },
      {
        heading: "Air",
        body: "Tap Air. Until you type a pressure it is estimated from the altitude and marked ≈. A pressure you type is taken as the pressure where you stand. Read the barometer measures it, on a phone that has one. A weather report gives sea-level pressure: enter your altitude, type the reported figure and press Convert from sea level.",
      },
      {
        heading: "Shot angle",
        body: "Tap Angle. It is positive uphill and negative downhill, and Set level clears it. After six hours without solver input it returns to level by itself. To measure it, press Measure the angle, lay the phone's long edge along the barrel or sight along it, and tap when it says Steady.",
      },
      {
        heading: "Tags under the correction",
        body: "A tag names anything unusual in the solution, such as a shot angle, or air or wind that is over six hours old. Open Air or Wind and change it, or press Still right.",
      },
      {
        heading: "More tools",
        body: "Press Stages for several targets on one card. Press All to sight in, print a range card or open any other tool. When spin drift, crosswind jump or Coriolis is included, a line under the correction says so.",
      },
      {
        heading: "Confirm on paper",
        body: "A solution is only as good as its inputs. Check it on a target before you rely on it, above all on live quarry.",
      },
    ],
  },
  dropTable: {
    title: "The drop table",
    summary: "Corrections at every step, for the load and conditions set in the solver.",
    sections: [
      {
        heading: "Reading a row",
        body: "U and D mean dial up or down. L and R mean dial left or right. The filled row is the solver's target distance. There is no angle at the muzzle, so the first row shows a dash.",
      },
      {
        heading: "Step and length",
        body: "The step is 10 to 100 in the unit of the solver's distance, and goes down to 1 for pellets, .22 rimfire and other slow loads. Out to sets the last row, up to 2000 m or as far as the load flies. Each load starts with a range that suits it, and remembers your step, range and unit. The chart uses them too, and so does Print a range card, under the last row.",
      },
      {
        heading: "Transonic",
        body: "A marker shows where the bullet slows below Mach 1.2. Drag changes quickly from there and some bullets lose stability, so trust those rows less.",
      },
    ],
  },
  trajectoryChart: {
    title: "The trajectory chart",
    summary: "Where the shot flies with the turrets left at zero.",
    sections: [
      {
        heading: "Path",
        body: "The dashed line is your line of sight. The shot starts below it by the sight height, climbs to your zero and then falls away.",
      },
      {
        heading: "Wind drift",
        body: "Drift is where the wind carries the shot. Your correction is the opposite way. Both charts include any corrections that you have switched on.",
      },
      {
        heading: "The cursor",
        body: "Tap or drag across either chart to read the path and drift at any range. The shaded part is slower than Mach 1.2. The charts end where the drop table does.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
