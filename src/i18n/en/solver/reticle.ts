export const reticle = {
  title: "Reticle",
  summary: "Hold over without dialling",
  hold: "Hold",
  subtension:
    "Read these off the marks. At this power a marked {{unit}} covers {{angle}} {{unit}}.",
  picture: "Reticle with a hold of {{elevation}} and {{windage}}",
  legend: "Ring: target at {{distance}} · bold: ranges",
  outsideView: "The hold is outside the view. Lower the magnification, or dial instead.",
  magnification: "Magnification",
  power: "{{magnification}}×",
  atPower: "Power",
  powerUnit: "× power",
  zoomOut: "Lower the magnification",
  zoomIn: "Raise the magnification",
  scope: "Your reticle",
  trueAt: "true at {{magnification}}×",
  unit: "Reticle unit",
  focalPlane: "Focal plane",
  focalPlanes: { first: "First plane", second: "Second plane" },
  calibration: "Marks are true at",
  calibrationHint: "From the scope's manual. It is often the highest power.",
  noCalibration: {
    title: "Where are the marks true?",
    message:
      "A second focal plane reticle is true at one magnification. Tap Your reticle above and enter it to see the hold.",
  },
} as const;
