import type { HelpArticle } from "../../helpArticle";

export const barrelArticles = {
  barrel: {
    title: "Barrel round count and cleaning",
    summary: "How many rounds a barrel has fired, and how many since you cleaned it.",
    sections: [
      {
        heading: "What is counted",
        body: "The rounds of the rifle's sessions, the shots of its load tests and velocity strings, and one for each hit or miss in the field log. For rounds fired before you kept this log, tap Edit barrel and give a starting count. Deleting a record, or a load with its tests and strings, takes its shots off the count.",
      },
      {
        heading: "No shot counts twice",
        body: "Give a session every round you fired that day. Boreline takes it to include that day's tests and velocity strings, and that day's field shots at the same venue, as far as its rounds go. A 40-round session and a 9-shot test make 40. A 3-round session cannot hold that test, so they make 12. A test counts on the day you started recording it.",
      },
      {
        heading: "Cleaning",
        body: "Cleaned today saves the time, and the rifle then shows the rounds fired since. Tap a cleaning in the history to change its date, add a note or delete it. If you log a session after cleaning, give it the time you shot it.",
      },
      {
        heading: "A new barrel",
        body: "New barrel starts a new count from the date you give. The old barrel stays in the history with its count and cleanings, as a record of barrel life. Your loads stay as they are, so check the twist, each zero and each muzzle velocity. A copy of a rifle starts with no count and no history.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
