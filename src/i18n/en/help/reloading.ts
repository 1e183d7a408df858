import type { HelpArticle } from "../../helpArticle";

export const reloadingArticles = {
  reloadingSafety: {
    title: "Reloading safety",
    summary: "Boreline holds no load data and cannot tell whether a charge is safe.",
    definedTerms: ["pressure sign", "pressure signs"],
    sections: [
      {
        heading: "Use published data",
        body: "Take charges from the powder or bullet maker's current data for your exact cartridge, bullet and powder. Begin at the start charge and work up. Never go over the maximum, or under the start charge.",
      },
      {
        heading: "Stop at any pressure sign",
        body: "Stop at a stiff bolt lift, hard extraction, an ejector mark on the case head, a flattened, pierced or loose primer, or more velocity than the manual gives for its maximum. Pull the heavier rounds apart instead of firing them.\n\nA load can be over pressure with none of these signs.",
      },
      {
        heading: "Work up again after a change",
        body: "A different powder lot, primer, case, bullet or seating depth changes the pressure. So does heat: a load worked up in winter can be too hot in summer.",
      },
      {
        heading: "At the bench",
        body: "Have one powder out at a time, in its own tub. Check the scale against a known weight, and that it reads grains, not grams. Look into every case before seating, label each charge and wear eye protection.",
      },
      {
        heading: "If a shot sounds wrong",
        body: "After a weak report, unload and check that the bore is clear. After a misfire, keep the muzzle on the backstop for at least 30 seconds, or as the range rules say, before opening the bolt.",
      },
    ],
  },
  ladderGuide: {
    title: "The Ladder method",
    summary: "One shot for each charge, looking for charges that land at the same height.",
    definedTerms: ["Ladder", "node"],
    linkedIds: ["reloadingSafety"],
    sections: [
      {
        heading: "Load",
        body: "Load one round for each charge, in equal steps from the published start charge towards the maximum. Steps of 0.2 to 0.3 gr suit a case the size of a .308. Keep everything else the same.",
      },
      {
        heading: "Shoot",
        body: "Fire from lightest to heaviest at one aim point, in calm air, and stop at any pressure sign. Use 300 m or more if you can, since the shots barely separate at short range. Note which hole is which.",
      },
      {
        heading: "Read",
        body: "Shots tend to climb as the charge rises. Neighbouring charges that land close together are called a node. Boreline suggests the three in a row whose impacts move least.",
      },
      {
        heading: "Confirm",
        body: "With one shot a charge, a cluster or a flat spot in velocity often comes by chance. Treat it as a lead, and test it with an OCW or with larger groups.",
      },
    ],
  },
  ocwGuide: {
    title: "The OCW method",
    summary: "Optimal charge weight: a charge whose point of impact tolerates small changes.",
    definedTerms: ["OCW"],
    linkedIds: ["reloadingSafety"],
    sections: [
      {
        heading: "Load",
        body: "Load three to five rounds each of five or more charges, about 0.7 to 1% apart and all within published data. Add a few at the start charge to foul the barrel.",
      },
      {
        heading: "Shoot round robin",
        body: "At 100 m or 100 yd, give each charge its own aim point. Fire one round of each, lightest first, then go round again. That spreads barrel heat, fouling and wind over all the groups. Stop at any pressure sign.",
      },
      {
        heading: "Read the centres",
        body: "Compare where each group's centre sits from its aim point, rather than which group is smallest. Find three charges in a row with nearly the same centre. The middle one is the candidate.",
      },
      {
        heading: "Confirm",
        body: "Small groups vary a lot by chance. Fire ten or more of the candidate, at the distance you mean to use it, before you load a batch.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
