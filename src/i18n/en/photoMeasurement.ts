export const photoMeasurement = {
  title: "Measure",
  section: "Measure or import",
  open: "Measure on photo",
  openForGroup: "Measure on photo: group {{number}}",
  chooser: {
    title: "Choose a photo",
    select: "Use photo {{number}}",
    measured: "Measured",
    advice:
      "Photograph the target flat, with all four corners of the sheet in view. One photo can hold several groups.",
  },
  step: "Step",
  steps: { scale: "Scale", aim: "Aim", holes: "Holes" },
  advice: {
    a4: "Mark the four corners of the A4 sheet, 210 × 297 mm. This corrects a slanted photo.",
    letter:
      "Mark the four corners of the Letter sheet, 8.5 × 11 in. This corrects a slanted photo.",
    customSheet: "Mark the four corners of the sheet or of a printed frame, and enter its size.",
    twoPoints: "On a square-on photo, mark two points far apart and enter that length.",
    aim: "Mark the point you aimed at. Tap again or drag to move it.",
    holes:
      "Mark the centre of each hole. Pinch to zoom. Drag a mark to adjust it, or hold it to select it.",
  },
  scaleMethod: "Scale from",
  scaleMethods: { a4: "A4", letter: "Letter", customSheet: "Other", twoPoints: "2 points" },
  lengths: {
    knownLength: "Length A to B",
    sheetWidth: "Sheet width",
    sheetHeight: "Sheet height",
    shortWidth: "W",
    shortHeight: "H",
  },
  lengthSubject: "a length",
  charge: {
    position: "Charge {{number}} of {{total}}",
    previous: "Previous charge",
    next: "Next charge",
  },
  group: { position: "{{number}} of {{total}}", previous: "Previous group", next: "Next group" },
  canvas: {
    summary: "Target photo",
    tap: {
      corner: "Tap corner {{label}}",
      scale: "Tap point {{label}}",
      aim: "Tap the aim point",
      holes: "Tap hole {{label}}",
    },
    drag: "Drag to adjust",
    marks: {
      corner: "Corner {{label}}",
      scale: "Point {{label}}",
      aim: "Aim point",
      holes: "Hole {{label}}",
    },
    fit: "Show the whole photo",
    rotate: "Turn the photo clockwise",
  },
  removeMark: "Remove the selected mark",
  errors: {
    missingScalePoint: "Mark points A and B on the photo.",
    shortScale: "A and B are too close together to measure from. Mark a longer length.",
    missingCorner: "Mark all four corners of the sheet. If one is out of view, choose 2 points.",
    invalidCorners: "These marks don't outline a sheet. Drag each one onto its own corner.",
    missingAimPoint: "Mark the aim point of {{name}}.",
    tooFewHoles: "Mark at least two holes for {{name}}.",
    impactOutOfRange:
      "A hole of {{name}} would be further from its aim point than any target allows. Check the length and its unit.",
    noHoles: "Mark the holes before you save.",
  },
  missingHoles: {
    question: "Save with holes missing?",
    message: "No hole is marked for {{names}}.",
  },
  replace: {
    question: "Replace the earlier figures?",
    message: "The holes on this photo replace what was marked or measured before for {{names}}.",
    confirm: "Replace",
  },
  correction: {
    title: "Dial to aim point",
    shortTitle: "Clicks to dial",
    unit: "clicks of {{clickValue}}",
    noDistance: "Enter the group's distance to see the clicks.",
  },
} as const;
