export const offsets = {
  subject: "an offset",
  positions: {
    high: "{{size}} high",
    low: "{{size}} low",
    left: "{{size}} left",
    right: "{{size}} right",
  },
  noShift: "no shift",
  named: "{{name}}: {{position}}",
  printLine: "Includes {{names}}: {{position}}.",
  lateralInSentence: "the sideways offset",
  zeroLateral: "Zero sideways",
  zeroLateralHint: "How far right of your aim point they land. Minus is left.",
} as const;
