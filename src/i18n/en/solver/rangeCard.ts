export const rangeCard = {
  title: "Range card",
  summary: "A pocket PDF of the drop table",
  windNote: "Wind columns: full-value drift in {{unit}}. Hold into the wind.",
  pageSizes: {
    A6: "One A6 page, with windage, velocity and energy too.",
    A5: "One A5 page that folds in two, with windage, velocity and energy too.",
    A4: "One A4 page that folds in four, with windage, velocity and energy too.",
  },
  widenedStep: "A card holds {{rowCount}} rows, so it uses a step of {{step}}.",
  moreRows_one: "The PDF has {{count}} more row.",
  moreRows_other: "The PDF has {{count}} more rows.",
  export: "Export PDF",
  empty: {
    title: "No rows",
    message: "The first step is past the end of the table. Use a smaller step or a longer table.",
  },
} as const;
