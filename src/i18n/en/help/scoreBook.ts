import type { HelpArticle } from "../../helpArticle";

export const scoreBookArticles = {
  scoredStringEditor: {
    title: "Starting a scored string",
    summary: "Choose the face and the course of fire for a page of your score book.",
    sections: [
      {
        heading: "Face and shots",
        body: "Pick the discipline, then its face. A string has up to 26 sighters and 60 shots to count. It starts like your last one. If you shoot a face from another distance, enter that under Name and distance.",
      },
      {
        heading: "Its session",
        body: "The first string of a day makes a session, and later ones join it. Open Session to change the venue or the rifle, or to start another. To add a string to an earlier day, start from that day's session.",
      },
      {
        heading: "Counted once",
        body: "Every shot, sighters too, is added to the session's rounds. If you had typed those rounds already, turn on Rounds already logged, and they aren't added again.",
      },
      {
        heading: "Starting setting",
        body: "Wind and elevation start from the solver, for this load at this distance in the solver's conditions. The elevation you last used at this distance is shown under them. A session's second string at a distance starts where the first ended. Without a load, a string starts from your last elevation.",
      },
    ],
    linkedIds: ["scoreBook"],
  },
  scoreBook: {
    title: "Keeping the score book",
    summary: "One tap plots a shot and scores it. Each shot is saved at once.",
    sections: [
      {
        heading: "Plotting",
        body: "Tap the face where the spotter shows. Drag a shot to move it, and use the arrow beside Finish string to undo the last one. Zoom out for a wide shot. A shot that touches a line takes the higher score.",
      },
      {
        heading: "The marker's score",
        body: "If the marker gives another score, tap that shot in the row of scores and choose it. For a miss, or a shot you can't plot, tap the outlined box instead of the face.",
      },
      {
        heading: "Wind and elevation",
        body: "Set both to what is on your sight before you plot. They carry over to the next shot. Each press is one click; tap the figure to type it. To correct an earlier shot, tap its score.",
      },
      {
        heading: "Converting sighters",
        body: "After your sighters, you can count the last one or both. They become your first shots to count. The first can't count alone. If you forgot, tap a sighter's score later.",
      },
      {
        heading: "Coming back",
        body: "You can leave at any time. Press Score on the Log, and tap the string marked Not finished. After that day it is in its session.",
      },
    ],
    linkedIds: ["scoredStringResult"],
  },
  scoredStringResult: {
    title: "Reading a scored string",
    summary: "The total, where the points went, the two graphs and the printed score card.",
    sections: [
      {
        heading: "The total",
        body: "48.5 is 48 points with 5 V-bulls, and 194-3X is 194 points with 3 Xs. Under it is the most that the shots you fired could have scored.",
      },
      {
        heading: "Points lost",
        body: "A point lost to the side goes to wind, and one lost high or low goes to elevation. A diagonal shot shares its points. The plot can't tell a gust from a bad shot.",
      },
      {
        heading: "The graphs",
        body: "The dashed line is what you had set. The solid line is the setting that would have centred each shot. Where they part, you missed a change. Without settings, the line is the change that each shot needed.",
      },
      {
        heading: "Afterwards",
        body: "Score card makes a PDF to print or share. Reopen lets you move or add shots. The rifle and the venue chart your last 30 scores, and list the elevation you last used at each distance.",
      },
    ],
    linkedIds: ["scoreBook"],
  },
  shotMarkerImport: {
    title: "Importing from ShotMarker",
    summary: "Bring every shot from your club's electronic target into the score book.",
    sections: [
      {
        heading: "The file",
        body: "In ShotMarker, export your saved strings as CSV, up to 1 MB at a time. The .tar export can't be read.",
      },
      {
        heading: "Picking yours",
        body: "Shooters who shared a target each have their own string. Tick yours by its scores and firing position. A string that you imported before can't be ticked again.",
      },
      {
        heading: "Session and face",
        body: "A string joins the session of the day it was shot, or a new one. A file saved again by a spreadsheet may have lost the face, distance and date, so you are asked for them. If your range scores 6 and X, choose F-Class 6-X.",
      },
      {
        heading: "Scores and settings",
        body: "ShotMarker's scores are kept as the marker's. The file has no sight settings. To add them, tap a shot's score; a setting carries on to the shots after it.",
      },
    ],
    definedTerms: ["ShotMarker"],
    linkedIds: ["scoredStringResult"],
  },
} satisfies Record<string, HelpArticle>;
