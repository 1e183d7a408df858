export const statistics = {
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
