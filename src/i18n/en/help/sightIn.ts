import type { HelpArticle } from "../../helpArticle";

export const sightInArticles = {
  sightIn: {
    title: "From a group to the clicks",
    summary: "Sight in turns the holes in your target into what to dial, and saves the result.",
    linkedIds: ["offsets"],
    sections: [
      {
        heading: "Give the group",
        body: "Tap each hole on the grid, mark the holes on a photo, or type how far the group's centre is from the aim point. Drag a tapped hole to move it. Dial the clicks shown, press Next group, and fire again to confirm. Photos taken here aren't kept.",
      },
      {
        heading: "At a shorter distance",
        body: "Tap the top card to set the distance to the paper and the zero you want. At 25 m a rifle with a 100 m zero hits low, because the scope is above the bore. The dashed ring shows where, and the clicks move the group onto it. It assumes a level shot in no wind, and depends on your sight height, so confirm at the full distance when you can.",
      },
      {
        heading: "Don't chase the scatter",
        body: "No two groups have the same centre. The note under the target says how many clicks the true centre may be from this one, 19 times in 20. Clicks inside that margin are greyed and marked within scatter: leave that turret, or fire more shots. A typed group needs its size and number of shots for this.",
      },
      {
        heading: "Saving",
        body: "Save as zero asks whether you dialled the clicks. If you did, the load gets the zero you wanted, with the solver's air. If you didn't, it gets the place where the group really lands, and every solution allows for that. Save as an offset leaves the zero alone and stores the shift under a name.",
      },
      {
        heading: "With an offset on",
        body: "An offset that is switched on moves the dashed ring, so the zero you save is still the one without it. To zero with a suppressor that always stays on, switch its offset off first.",
      },
    ],
  },
  offsets: {
    title: "Offsets for a suppressor or cold bore",
    summary: "A named shift of the point of impact that you switch on when it applies.",
    linkedIds: ["sightIn"],
    sections: [
      {
        heading: "Adding one",
        body: "A suppressor or moderator, a cold bore or a clip-on night sight can move every shot by the same angle. Add an offset on the load's page, or let Sight in measure it from a group. Enter where the shots land, not what you dial: for 0.3 MIL low, the solver adds 0.3 MIL up. A load holds six.",
      },
      {
        heading: "Switching it",
        body: "Tap the load at the top of the Solver, and use the offset's switch. While it is on, it is in every solution, table, chart and tool, shows as a chip beside them, and is a line on every print. Several can be on at once, and they add up.",
      },
      {
        heading: "What it leaves out",
        body: "An offset is the same angle at every distance. If the muzzle velocity changes too, duplicate the load and give the copy its own velocity.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
