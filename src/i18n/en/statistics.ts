export const statistics = {
  title: "What the numbers prove",
  interval: "90% range",
  meanRadius: "Mean radius",
  intervalNote:
    "A range like this holds the true value 9 times in 10. Where two charges' ranges mostly overlap, the test hasn't told them apart. Mean radius here is the Rayleigh estimate.",
  centreMovement: {
    exceedsScatter:
      "The group centres move more than shot-to-shot scatter explains, but only a repeat test can show whether this node holds.",
    withinScatter:
      "The group centres move no more than shot-to-shot scatter explains, so this node may be chance.",
    oneShotPerCharge:
      "One shot per charge cannot tell whether the centres move more than shot-to-shot scatter explains.",
    tooFewCharges:
      "Impacts from fewer than two charges cannot tell whether the centres move with the charge.",
  },
} as const;
