import type { HelpArticleId } from "../../../i18n";

/** Beginners' questions, under the article that answers them. Only the search reads them. */
export const SEARCH_QUESTIONS: Partial<Record<HelpArticleId, string[]>> = {
  gettingStarted: ["How do I use this app?", "Where does a beginner begin?"],
  glossary: ["What are elevation and windage?", "What is a click?", "What are SD and ES?"],
  zeroingGuide: ["How do I sight in my scope?", "What distance should I zero at?"],
  dragModelGuide: ["Where do I find my bullet's BC?", "Should I choose G1 or G7?"],
  angularUnitGuide: ["Is my scope MOA or mrad?"],
  stationPressureGuide: [
    "Which pressure should I enter?",
    "Can I use the barometric pressure or QNH of a weather forecast?",
  ],
  windReadingGuide: ["How do I judge or estimate the wind speed and direction?"],
  rifleEditor: [
    "How do I add a rifle?",
    "How do I measure the sight or scope height?",
    "What is my click value?",
  ],
  rifleDetail: ["How do I delete a rifle?"],
  loadEditor: ["How do I add a load or ammunition?", "Where do I find my muzzle velocity?"],
  loadDetail: ["How do I delete a load?"],
  solver: ["Which way do I dial?", "How do I shoot uphill or downhill?", "How do I set the angle?"],
  offsets: ["My suppressor, moderator or silencer shifts the point of impact"],
  huntingRange: ["How far can I shoot a deer or other game?"],
  reloadingSafety: ["Is my charge safe?", "How much powder should I use?"],
  ladderGuide: ["How does a Ladder test work?"],
  ocwGuide: ["How does an OCW test work?"],
  sessionEditor: ["How do I log or add a session?"],
  faq: [
    "Why am I missing?",
    "Why are my shots high, low, left or right?",
    "Can I use an air rifle or a .22?",
  ],
  backup: ["How do I back up or export my data?", "How do I restore a backup?"],
  privacy: ["Is my data private?", "Who can see my location?"],
  settings: ["How do I change the units to yards or metres?"],
};
