export const loadDevelopment = {
  title: "Load Dev",
} as const;
