export const rangeCard = {
  title: "Range card",
  summary: "The drop table, to print for your pocket",
  windSides: {
    either: "Wind from either side, {{unit}}",
    left: "From left, {{unit}}",
    calm: "Calm",
    right: "From right, {{unit}}",
  },
  previewTitles: { left: "Wind from the left", right: "Wind from the right" },
  notes: {
    drop: "Drop: dial U (up) or D (down). It is for no wind.",
    dropWithCoriolis: "Drop: dial U (up) or D (down). It is for no wind, with Coriolis.",
    drift: "Wind columns ({{unit}}): how far to aim into a wind that blows straight across.",
    windage:
      "Wind columns ({{unit}}): dial L or R in a wind straight across, with {{corrections}}.",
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
