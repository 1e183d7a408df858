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
      "Photograph the target flat and square-on, with its grid or a ruler in view. One photo can hold several groups.",
  },
  step: "Step",
  steps: { scale: "Scale", aim: "Aim", holes: "Holes" },
  advice: {
    scale: "Mark two points far apart on the grid or a ruler, and enter that length.",
    aim: "Mark the point you aimed at. Tap again or drag to move it.",
    holes: "Mark the centre of each hole. Pinch to zoom. Drag a mark to adjust it.",
  },
  knownLength: "Length A to B",
  lengthSubject: "a length",
  charge: {
    position: "Charge {{number}} of {{total}}",
    previous: "Previous charge",
    next: "Next charge",
  },
  group: { position: "{{number}} of {{total}}", previous: "Previous group", next: "Next group" },
  canvas: {
    summary: "Target photo",
    scaleStart: "A",
    scaleEnd: "B",
    tap: { scale: "Tap point {{label}}", aim: "Tap the aim point", holes: "Tap hole {{label}}" },
    drag: "Drag to adjust",
    marks: { scale: "Point {{label}}", aim: "Aim point", holes: "Hole {{label}}" },
    fit: "Show the whole photo",
    rotate: "Turn the photo clockwise",
  },
  removeMark: "Remove the selected mark",
  errors: {
    missingScalePoint: "Mark points A and B on the photo.",
    shortScale: "A and B are too close together to measure from. Mark a longer length.",
    missingAimPoint: "Mark the aim point of {{name}}.",
    tooFewHoles: "Mark at least two holes for {{name}}.",
    impactOutOfRange:
      "A hole of {{name}} would be further from its aim point than any target allows. Check the length and its unit.",
    noHoles: "Mark the holes before you save.",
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
