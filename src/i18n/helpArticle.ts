type HelpSection = {
  heading: string;
  body: string;
  /** A two-column table under `body`. */
  rows?: { label: string; value: string }[];
};

export type HelpArticle = {
  title: string;
  summary: string;
  sections: HelpSection[];
  /** The words that this article explains. Every article that uses one of them links to it. */
  definedTerms?: string[];
  /** Ids of further articles to link to. */
  linkedIds?: string[];
};
