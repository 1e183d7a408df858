export type HelpArticle = {
  title: string;
  summary: string;
  sections: { heading: string; body: string }[];
};
