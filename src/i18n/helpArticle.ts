type HelpSection = {
  heading: string;
  body: string;
  /** A two-column table under `body`. */
  rows?: { label: string; value: string }[];
};

export type HelpArticle = { title: string; summary: string; sections: HelpSection[] };
