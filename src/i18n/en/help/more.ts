import type { HelpArticle } from "../../helpArticle";

export const moreArticles = {
  privacy: {
    title: "Privacy",
    summary: "Your records stay on this phone, so an export is your only backup.",
    sections: [
      {
        heading: "Nothing is sent",
        body: "Boreline has no account, server, adverts or tracking, and never goes online. Something leaves the phone only when you share a file or send feedback yourself.",
      },
      {
        heading: "An export is the only backup",
        body: "Your records and photos are left out of iCloud and Google backups, and out of Android's phone-to-phone transfer. If you lose the phone or remove the app, they are gone unless you have an export.\n\nMake one under More, Backup, and keep it off the phone. The file is not encrypted and holds any locations you saved, so store it somewhere private.",
      },
      {
        heading: "Permissions",
        body: "Each is asked for when you first need it, and Boreline works without any of them.",
        rows: [
          { label: "Camera", value: "Target photos" },
          { label: "Photos", value: "Only those you pick" },
          { label: "Location", value: "Log, latitude, compass" },
          { label: "Motion (iPhone)", value: "Air pressure" },
          { label: "Face or finger", value: "App lock" },
        ],
      },
    ],
  },
  settings: {
    title: "Settings",
    summary: "Units, scope clicks, a theme for the light you shoot in, and the app lock.",
    sections: [
      {
        heading: "Units",
        body: "Metric and Imperial set every unit at once. Under Mix units you can change each on its own, such as yards with °C. The units apply to calculated figures, PDFs, the solver's inputs and new forms. What you saved keeps the unit you typed it in.",
      },
      {
        heading: "Field log",
        body: "Season starts is the first month of your cull year. Changing it regroups your entries and loses nothing. Carcass weight is the unit of new entries and of a report's totals.",
      },
      {
        heading: "Scope clicks",
        body: "A new rifle starts with this click value. Rifles you have already saved keep their own.",
      },
      {
        heading: "Themes",
        body: "Phosphor suits most light. Daylight is easiest to read in the sun. Night is red, to spare your eyes at dusk. System uses Daylight when the phone is in light mode and Phosphor in dark mode. Scanlines only change the look.",
      },
      {
        heading: "App lock",
        body: "Boreline asks for your face, fingerprint or the phone's passcode when it starts and after 30 seconds away. On an iPhone, that is Face ID or Touch ID. Taking a photo, picking a file or sharing does not count, unless it lasts 15 minutes. A half-filled form is still there when you unlock.\n\nIf you remove the phone's passcode, Boreline opens without asking until you set one again.",
      },
    ],
  },
  moreMenu: {
    title: "The More tab",
    summary: "Settings, backup and help.",
    sections: [
      {
        heading: "Your app",
        body: "Settings holds the units, the theme and the app lock. Backup exports everything to one file and imports it again. Its row shows when you last exported.",
      },
      {
        heading: "Help",
        body: "Guidance has every article, with a search. Support answers common questions and starts a feedback mail. About shows the version and credits.",
      },
    ],
  },
  guidance: {
    title: "Finding an answer",
    summary: "Every article is on the phone, so it is there without a signal.",
    sections: [
      {
        heading: "Searching",
        body: "Type a word or two, or ask a question. The search reads the whole of every article, best match first. The start of a word is enough, and a small typing slip is forgiven.",
      },
      {
        heading: "Help on any screen",
        body: "The ? at the top of a screen opens the article for that screen, with links to the articles that explain its terms. What you were typing is still there when you come back.",
      },
    ],
  },
  support: {
    title: "Sending feedback",
    summary: "Feedback goes through your own mail app.",
    sections: [
      {
        heading: "What the mail holds",
        body: "Compose feedback opens a draft with the app and system versions. No record, photo or location is attached, and nothing goes until you send it.",
      },
      {
        heading: "Reporting a fault",
        body: "Say what you did, what you expected and what happened. For a correction that looks wrong, add the BC, drag model, muzzle velocity, zero and conditions.",
      },
    ],
  },
  about: {
    title: "How Boreline calculates",
    summary: "A point-mass model with the standard G1 and G7 drag tables.",
    sections: [
      {
        heading: "The model",
        body: "The solver follows the bullet in steps of half a millisecond, under gravity and drag. Air density comes from temperature, pressure and humidity. Wind drift assumes one steady wind all the way to the target.",
      },
      {
        heading: "Its limits",
        body: "No model knows your barrel, your scope's tracking or the wind downrange. Confirm a solution on a target, and be sure of your backstop before every shot.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
