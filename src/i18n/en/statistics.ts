export const statistics = {
  title: "What the numbers prove",
  interval: "90% range",
  expectedRadius: "Expected radius",
  intervalNote:
    "A range like this holds the true value 9 times in 10. Where two charges' ranges mostly overlap, the test hasn't told them apart. Expected radius is the mean radius that many shots would give.",
  intervalNote_variant:
    "A range like this holds the true value 9 times in 10. The variants are ranked by expected radius: the mean radius that many shots would give.",
  centreMovement: {
    exceedsScatter:
      "Over the whole test, the group centres move more than shot-to-shot scatter explains. That says nothing for or against any three charges: only a repeat test can.",
    withinScatter:
      "Over the whole test, the group centres move no more than shot-to-shot scatter explains, so the charges may all shoot alike.",
    oneShotPerCharge:
      "One shot per charge cannot tell whether the centres move more than shot-to-shot scatter explains.",
    tooFewCharges:
      "Impacts from fewer than two charges cannot tell whether the centres move with the charge.",
  },
} as const;
