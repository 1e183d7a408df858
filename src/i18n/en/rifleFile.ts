export const rifleFile = {
  sightHeight: "sight height {{height}}",
  share: {
    titles: { rifle: "Share rifle", load: "Share load" },
    includeRecipe_one: "Include the recipe",
    includeRecipe_other: "Include the recipes",
    recipeHint: "A charge that is safe in your rifle may not be in another.",
    privacy:
      "The file holds the rifle's and each load's figures, and the last zero. Notes, tests and your log stay on this phone.",
    missingZero: "A load without a zero is left out.",
    send: "Share file",
    failed: "The file couldn't be shared. Try again.",
  },
  import: {
    action: "Import a rifle or load",
    title: "Import",
    file: {
      title: "A shared rifle or load",
      message:
        "Choose a file that was shared from Boreline. You see what it holds first, and nothing of yours is replaced.",
    },
    refusals: {
      backup: "That is a backup of a whole logbook. It opens under More, Backup.",
      damaged: "The file is damaged or incomplete. Ask for it to be shared again.",
      newer: "The file comes from a newer Boreline. Update the app, then try again.",
      otherFormat:
        "That isn't a rifle or load from Boreline. Its name would end in .boreline.json.",
      tooLarge:
        "The file is over {{limit}}, too large for a shared rifle. If it is a backup, it opens under More, Backup.",
    },
    target: "Add to",
    newRifle: "A new rifle",
    targetHint: "Your rifle keeps its own sight height, clicks and twist.",
    addLoad_one: "Add load",
    addLoad_other: "Add {{count}} loads",
    added: "Added. Nothing of yours was replaced.",
  },
  source: {
    title: "From another rifle",
    zero: "The zero and velocity came from another rifle, {{rifle}}. Zero and chronograph yours before you rely on them.",
    recipe:
      "The recipe came from that rifle too, and may be unsafe in yours. Check it against a reloading manual and work up from the starting charge.",
    dismiss: "Checked in my rifle",
    chip: "Zero from another rifle",
  },
} as const;
