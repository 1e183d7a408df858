export const loadDevelopment = {
  title: "Load Dev",
  report: { failed: "The PDF couldn't be exported. Nothing was changed. Try again." },
} as const;
