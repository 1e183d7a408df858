export const rangeCard = {
  title: "Range card",
  summary: "A pocket PDF of the drop table",
  windSides: {
    either: "Wind from either side, {{unit}}",
    left: "From left, {{unit}}",
    calm: "Calm",
    right: "From right, {{unit}}",
  },
  previewTitles: { left: "Wind from the left", right: "Wind from the right" },
  notes: {
    drop: "Drop: what to dial in no wind.",
    dropWithCoriolis: "Drop: what to dial in no wind, with Coriolis.",
    drift: "Wind columns: full-value drift in {{unit}}. Hold into the wind.",
    windage: "Wind columns: {{unit}} to dial L or R in a full-value wind, with {{corrections}}.",
    jump: "Jump is not in Drop: per {{speed}}, add {{fromLeft}} {{unit}} from the left, {{fromRight}} from the right.",
    coriolis: "Coriolis: latitude {{latitudeDeg}}°, firing towards {{azimuthDeg}}°.",
    velocity: "Velocity in use: {{velocity}} at {{temperature}}.",
  },
  pageSizes: {
    A6: "One A6 page, with velocity and energy too.",
    A5: "One A5 page that folds in two, with velocity and energy too.",
    A4: "One A4 page that folds in four, with velocity and energy too.",
  },
  widenedStep: "A card holds {{rowCount}} rows, so it uses a step of {{step}}.",
  moreRows_one: "The PDF has {{count}} more row.",
  moreRows_other: "The PDF has {{count}} more rows.",
  export: "Export PDF",
  empty: {
    title: "No rows",
    message: "This load doesn't reach the first step. Use a smaller one.",
  },
} as const;
