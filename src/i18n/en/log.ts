export const log = {
  title: "Log",
  subjects: {
    groupSize: "a group size",
    latitude: "a latitude",
    longitude: "a longitude",
    roundCount: "a round count",
    shotCount: "a shot count",
  },
} as const;
