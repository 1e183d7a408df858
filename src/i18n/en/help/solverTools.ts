import type { HelpArticle } from "../../helpArticle";

export const solverToolsArticles = {
  shotDetails: {
    title: "Shot details",
    summary: "What makes up the correction at the solver's distance.",
    sections: [
      {
        heading: "The parts",
        body: "Each part is shown as what you would dial for it: U, D, L or R. The large figure is the sum of the included parts, and is what the solver shows. A part marked not included shows what switching it on would add. One that lacks an input, such as the twist rate, isn't listed.",
      },
      {
        heading: "Flight",
        body: "Below Mach 1.2 the bullet is transonic and harder to predict. The highest point is measured above your line of sight with the elevation dialled, so use it to check for branches and baffles. Density altitude sums up the air in one number: the higher it is, the less the bullet drops.",
      },
      {
        heading: "Stability",
        body: "The Miller stability factor needs the rifle's twist rate and the bullet's diameter and length. Aim for 1.4 or more. Cold, dense air lowers it. It does not apply to pellets.",
      },
    ],
  },
  optionalCorrections: {
    title: "Spin drift, jump and Coriolis",
    summary: "Three small effects that start to matter at long range. All are off at first.",
    sections: [
      {
        heading: "Spin drift",
        body: "A bullet from a right-hand twist drifts to the right, typically by 0.2 to 0.4 MIL at 1000 m. With it on, windage is not zero in still air.",
      },
      {
        heading: "Crosswind jump",
        body: "Also called aerodynamic jump. With a right-hand twist, a wind from the right throws the shot high and a wind from the left throws it low. It is about 0.1 MIL in a 4.5 m/s (10 mph) crosswind, at any distance.",
      },
      {
        heading: "Coriolis",
        body: "Shots go right in the northern hemisphere and left in the southern. They go high when you fire east and low when you fire west. The nearest degree of latitude is plenty. Change the direction of fire when you change targets. Use my latitude and Read the compass fill them in. For the compass, hold the phone flat and away from steel, with its top towards the target.",
      },
      {
        heading: "Powder temperature",
        body: "Warm powder gives a higher muzzle velocity. This one belongs to the load: tap its row, and enter the change per degree and the temperature at which you measured the velocity.",
      },
      {
        heading: "Where they apply",
        body: "A switch applies to every load and every screen. If a load lacks an input, that correction is left out and the solver says so.",
      },
    ],
  },
  truing: {
    title: "Truing a load",
    summary: "Adjust muzzle velocity or BC until the solver matches what really hit.",
    sections: [
      {
        heading: "Before you start",
        body: "Confirm your zero. Set the solver's air, wind and shot angle to what you shot in. Then enter the distance and the total elevation, dialled plus held, that centred the group.",
      },
      {
        heading: "Velocity or BC",
        body: "Without a chronograph, true the velocity, at a long distance where the bullet is still above Mach 1.2. If you trust your velocity, true the BC, as far out as you can shoot a good group. Multi-BC bands all change by the same percentage.",
      },
      {
        heading: "When it refuses",
        body: "A change of more than 5% in velocity or 20% in BC almost always hides another mistake, so Boreline lists the likely ones instead. Near your zero, neither figure moves the shot enough to measure.",
      },
      {
        heading: "Applying",
        body: "Nothing changes until you press Apply to load and confirm. The zero keeps its distance and height. A hit within half a click of the solver's figure needs no change.",
      },
      {
        heading: "Going back",
        body: "The load keeps the value you measured beside the trued one, here and on its own page, and one tap brings it back. If you enter a new velocity or BC in the load, that becomes the measured value.",
      },
    ],
  },
  reticle: {
    title: "Holding with the reticle",
    summary: "Where to put the target with the turrets left at zero.",
    sections: [
      {
        heading: "Reading it",
        body: "The ring is the hold for the solver's distance and wind. The range dial changes that distance. The bold figure beside a mark is the range at which the shot lands on that mark. The drawing is a plain hash reticle, so go by the numbers, not by the look of yours.",
      },
      {
        heading: "First or second focal plane",
        body: "Tap Your reticle to describe this rifle's reticle. If it grows as you zoom in, it is in the first focal plane (FFP) and its marks are always true. If it stays the same size, it is in the second (SFP) and true at one magnification. At half that power each mark covers twice as much, and the hold shown allows for it. Each rifle remembers its own power, which starts where the marks are true.",
      },
      {
        heading: "Check the power ring",
        body: "The numbers on a power ring are approximate. Confirm second focal plane holds on paper.",
      },
    ],
  },
  huntingRange: {
    title: "Hunting range",
    summary: "How far you can aim dead on, and how far the load carries enough energy.",
    sections: [
      {
        heading: "Your limits",
        body: "Enter the diameter of the vital zone and the least energy you accept at the animal. Both depend on the quarry, the bullet and local law, so Boreline suggests neither. Bullets and pellets each keep their own pair.",
      },
      {
        heading: "Point-blank range",
        body: "Between these two distances the shot stays inside the zone when you aim at its centre. If your zero is so long that the shot rises above the zone, the range ends there. A sideways offset shortens it too. The limit at the top is for your own zero: that range or your minimum energy, whichever ends first.",
      },
      {
        heading: "The longest zero",
        body: "This zero takes the shot close to the top of the zone, for the maximum point-blank range (MPBR). It leaves a margin, so its range holds in air 20 °C (36 °F) warmer or colder than the solver's, and in high or low pressure. Zero at the distance shown, or set the group at the height shown at your usual distance. Then enter the new zero in the load.",
      },
      {
        heading: "Leave a margin",
        body: "The figures assume a perfect, level shot in still air. Take your group size from field positions off the zone's diameter.",
      },
    ],
  },
  rangeCard: {
    title: "The range card",
    summary: "The drop table as a one-page PDF to print for your pocket or stock.",
    sections: [
      {
        heading: "What is on it",
        body: "The load, its zero, the solver's air and the drop table. Drop is for no wind, so the card serves in any. Notes under the table say what each column holds. Set the solver to the air you expect before you export. Some call this a DOPE card.",
      },
      {
        heading: "Wind columns",
        body: "The wind columns are for a full-value wind: one straight across, from 3 or 9 o'clock. Hold into the wind, and use the column for half the speed if it blows from 1, 5, 7 or 11 o'clock. With spin drift, Coriolis or a sideways offset, the two sides differ, so each has its own columns with L or R to dial. With crosswind jump on, a note gives the elevation to add for each side.",
      },
      {
        heading: "Size",
        body: "Up to 25 rows fit an A6 card. Up to 50 make an A5 page and up to 100 an A4 page, and both fold down to A6. A longer table gets a wider step. Print at actual size.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
