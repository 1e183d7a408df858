export const shotDetails = {
  title: "Shot details",
  summary: "What makes up the correction",
  axes: { elevation: "Elevation", windage: "Windage" },
  atDistance: "{{unit}} at {{distance}}",
  notIncluded: "not included",
  chooseCorrections: "Choose corrections",
  flight: "Flight",
  mach: "Mach at the target",
  apex: "Highest point",
  apexValue: "{{height}} at {{distance}}",
  densityAltitude: "Density altitude",
  velocityAt: "at {{temperature}}",
} as const;
