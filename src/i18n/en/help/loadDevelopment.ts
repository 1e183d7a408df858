import type { HelpArticle } from "../../helpArticle";

export const loadDevelopmentArticles = {
  photos: {
    title: "Target photos",
    summary: "Photos are kept inside Boreline, on this phone.",
    sections: [
      { heading: "Looking closer", body: "Pinch or double-tap to zoom, and drag to move around." },
      {
        heading: "Size",
        body: "Boreline keeps its own copy of each photo, at most 2048 pixels on the long side. Removing it does not touch your photo library.",
      },
    ],
  },
} satisfies Record<string, HelpArticle>;
