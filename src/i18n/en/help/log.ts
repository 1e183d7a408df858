import type { HelpArticle } from "../../helpArticle";
import { scoreBookArticles } from "./scoreBook";

export const logArticles = {
  sessions: {
    title: "Your shooting sessions",
    summary: "Every trip to the range, newest first, with the rounds fired each month.",
    sections: [
      {
        heading: "Finding a session",
        body: "Choose a rifle, a venue or both above the list. The list then leads with their rounds and best group, and a session that you log starts with that rifle and venue.",
      },
      {
        heading: "Reading a row",
        body: "Each row has the day, the venue, the rifle and the rounds fired, then the distances and the best group. A session without a venue is named after its rifle. Tap it for the whole session.",
      },
    ],
    linkedIds: ["sessionImport", "csvExport"],
  },
  sessionHistory: {
    title: "The history of a rifle or venue",
    summary: "The session list, already narrowed to the rifle or venue you came from.",
    sections: [
      {
        heading: "Filters",
        body: "Change either filter to widen or narrow the list. The totals count only the sessions shown.",
      },
      {
        heading: "Round counts",
        body: "Open a rifle from All rifles in the Solver to see its sessions and best group. Its barrel's round count also has its load tests, velocity strings and field shots.",
      },
    ],
  },
  sessionDetail: {
    title: "Reading a session",
    summary: "The rounds, groups, conditions, photos and notes of one outing.",
    sections: [
      {
        heading: "The best group",
        body: "The shaded row is the best group. Groups are compared by angle, so 54 mm at 300 m beats 20 mm at 100 m. More shots make a larger group, so look at the shot count before you compare two.",
      },
      {
        heading: "Dial to aim point",
        body: "A group that you measured on a photo shows the clicks that would move its centre onto the aim point. They use the rifle's click value or, without a rifle, the one in Settings.",
      },
      {
        heading: "Deleting",
        body: "Deleting a session deletes its photos too. Deleting a rifle, a load or a venue keeps its sessions.",
      },
    ],
  },
  sessionEditor: {
    title: "Logging a session",
    summary: "Only the round count is needed. Add as much else as you want to remember.",
    sections: [
      {
        heading: "Venue, rifle and load",
        body: "A new session starts at your last venue, with the load selected in the Solver. Press plus beside the venue to name a new one. You can add its details later under Venues.",
      },
      {
        heading: "Distances and groups",
        body: "Press plus beside the distance for another. Measure a group between the centres of its two widest holes, or across their outside edges less one bullet diameter. Its size in MOA and MIL shows as you type. A session holds up to 20 distances and 30 groups.",
      },
      {
        heading: "Conditions",
        body: "Open Conditions to type them. Copy from the solver takes the wind, air and shot angle set there, and asks before it replaces any that you entered. A pressure that the solver only estimated is left blank.\n\nType the wind direction in degrees or as a clock time, such as 3:00, or press the clock beside it. The target is at 12.",
      },
      {
        heading: "Photos",
        body: "Photos are kept with the session on this phone. If you discard the form, the photos you added to it are removed.",
      },
    ],
  },
  fieldLog: {
    title: "The field log",
    summary: "Record a hit, a miss or an observation in two taps.",
    sections: [
      {
        heading: "Two taps",
        body: "Tap Hit, Miss or Observation under the list, then Save entry. The time is now, and a shot has the rifle and distance set in the Solver. Tap an entry later to add the weight and tag, change anything or delete it.",
      },
      {
        heading: "Season totals",
        body: "Each hit counts as one animal taken. Hits are out of all your shots, and half of those shots were nearer than the median range. Tap the season to choose another. Seasons start in April, or in the month that you choose in Settings.",
      },
      {
        heading: "Filter and report",
        body: "Filter narrows the list and its totals to a species, a venue or an outcome. A new entry starts with that species and venue. Report makes a PDF or a CSV file of what is listed, without coordinates unless you ask.",
      },
    ],
  },
  seasonReport: {
    title: "Printing a cull record",
    summary: "A season as a PDF, for a landowner, a deer group or a cull return.",
    sections: [
      {
        heading: "Making the report",
        body: "In the field log, choose the season and press Report, then Export PDF. For one landowner, first filter by their venue. The report has the animals taken by species and sex, their carcass weights, and each entry with its tag, rifle and note.",
      },
      {
        heading: "What stays private",
        body: "Photos are never printed. Coordinates are left out unless you switch on Include coordinates, which is off again for the next report. Notes are printed as you wrote them.",
      },
    ],
  },
  fieldEntryEditor: {
    title: "A field entry",
    summary: "Save it as it is, or change anything first.",
    sections: [
      {
        heading: "What is filled in",
        body: "A new entry has the time now. A hit or a miss also has the rifle and distance set in the Solver. Within six hours of your last entry, it has that venue too. To change the time or the rifle, open Time and rifle.",
      },
      {
        heading: "The animal",
        body: "Type the species in your own words. Next time it is a button under the field. Open Animal for the sex, age class, carcass weight and tag. Tap a choice again to clear it.",
      },
      {
        heading: "When it happened",
        body: "An entry keeps its local time wherever you travel. A time that is still to come today, such as 23:50 entered just after midnight, means yesterday.",
      },
      {
        heading: "Location",
        body: "Nothing is attached until you open Location and switch on Attach my location. It then stays on for new entries until you switch it off.\n\nSaving never waits. If the position arrives after you save, it is added to the entry, so keep Boreline open for a moment. If location is off, or no position is found within 45 seconds, the entry is kept without coordinates and a message says so. An entry dated more than 15 minutes ago does not get the place where you are now.",
      },
    ],
  },
  venues: {
    title: "Venues",
    summary: "The ranges and grounds you shoot at, each with its sessions.",
    sections: [
      {
        heading: "Sorting by distance",
        body: "Distance is in a straight line from where you are. Venues without coordinates come last. If location is off, the list stays in alphabetical order.",
      },
      {
        heading: "Adding a venue",
        body: "Press Add venue, or name a new one while you log a session.",
      },
    ],
  },
  venueDetail: {
    title: "A venue and its sessions",
    summary: "The rounds you have fired there, your best group and your latest visits.",
    sections: [
      {
        heading: "Getting there",
        body: "Press and hold the coordinates to copy them for a map app.",
      },
      {
        heading: "Logging a visit",
        body: "The Session button starts a new session at this venue.",
      },
      {
        heading: "Its stages",
        body: "Tap a stage for its card. Add stage starts a new one here, such as the landmarks round a high seat.",
      },
      {
        heading: "Deleting a venue",
        body: "Press Delete venue, under the history. Its sessions and stages are kept, without a venue.",
      },
    ],
  },
  venueEditor: {
    title: "Setting up a venue",
    summary: "Only the name is needed.",
    sections: [
      {
        heading: "Type and distance",
        body: "Choose Range for a target range and Field for ground you hunt over. Max distance is the longest shot you can take there.",
      },
      {
        heading: "Coordinates",
        body: "Press Use my location while you are there, or paste a position from a map app or a GPS into either field. Minutes and seconds need their N, S, E or W. Boreline shows no map and sends them nowhere.",
        rows: [
          { label: "Degrees", value: "51.3105, -0.6572" },
          { label: "Minutes", value: "N 51° 18.630 W 000° 39.432" },
          { label: "Seconds", value: `51°18'37.8"N 0°39'25.9"W` },
          { label: "Map link", value: "geo:51.3105,-0.6572" },
        ],
      },
    ],
  },
  ...scoreBookArticles,
} satisfies Record<string, HelpArticle>;
