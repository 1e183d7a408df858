import { backup } from "./backup";
import { barrels } from "./barrels";
import { chronograph } from "./chronograph";
import { common } from "./common";
import { comparison } from "./comparison";
import { backupArticles } from "./help/backup";
import { barrelArticles } from "./help/barrels";
import { basicsArticles } from "./help/basics";
import { faqArticle } from "./help/faq";
import { hitChanceArticles } from "./help/hitChance";
import { loadDevelopmentArticles } from "./help/loadDevelopment";
import { logArticles } from "./help/log";
import { moreArticles } from "./help/more";
import { photoMeasurementArticles } from "./help/photoMeasurement";
import { reloadingArticles } from "./help/reloading";
import { rifleArticles } from "./help/rifles";
import { sightInArticles } from "./help/sightIn";
import { solverArticles } from "./help/solver";
import { solverToolsArticles } from "./help/solverTools";
import { stageArticles } from "./help/stages";
import { toolsArticles } from "./help/tools";
import { velocityStringArticles } from "./help/velocityStrings";
import { loadDevelopment } from "./loadDevelopment";
import { log } from "./log";
import { more } from "./more";
import { photoMeasurement } from "./photoMeasurement";
import { projectiles } from "./projectiles";
import { rifles } from "./rifles";
import { solver } from "./solver";
import { statistics } from "./statistics";
import { tables } from "./tables";
import { tools } from "./tools";
import { velocityStrings } from "./velocityStrings";

/** The Guidance screen lists topics and articles in this order. */
export const articlesByTopic = {
  basics: basicsArticles,
  rifles: { ...rifleArticles, ...barrelArticles },
  solver: {
    ...solverArticles,
    ...solverToolsArticles,
    ...hitChanceArticles,
    ...sightInArticles,
    ...stageArticles,
  },
  loadDevelopment: {
    ...reloadingArticles,
    ...loadDevelopmentArticles,
    ...photoMeasurementArticles,
    ...velocityStringArticles,
  },
  log: logArticles,
  tools: toolsArticles,
  app: { faq: faqArticle, ...backupArticles, ...moreArticles },
};

export const englishResources = {
  translation: {
    common,
    solver,
    rifles,
    barrels,
    projectiles,
    loadDevelopment,
    comparison,
    log,
    tools,
    backup,
    chronograph,
    velocityStrings,
    tables,
    statistics,
    photoMeasurement,
    more,
  },
  help: {
    ...articlesByTopic.basics,
    ...articlesByTopic.rifles,
    ...articlesByTopic.solver,
    ...articlesByTopic.loadDevelopment,
    ...articlesByTopic.log,
    ...articlesByTopic.tools,
    ...articlesByTopic.app,
  },
};
