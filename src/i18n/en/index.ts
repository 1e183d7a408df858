import { common } from "./common";
import { loadDevelopmentArticles } from "./help/loadDevelopment";
import { logArticles } from "./help/log";
import { moreArticles } from "./help/more";
import { rifleArticles } from "./help/rifles";
import { solverArticles } from "./help/solver";
import { solverToolsArticles } from "./help/solverTools";
import { backupArticles } from "./help/backup";
import { toolsArticles } from "./help/tools";
import { loadDevelopment } from "./loadDevelopment";
import { log } from "./log";
import { more } from "./more";
import { rifles } from "./rifles";
import { solver } from "./solver";
import { solverTools } from "./solverTools";
import { backup } from "./backup";
import { chronograph } from "./chronograph";
import { statistics } from "./statistics";
import { tools } from "./tools";

export const englishResources = {
  translation: {
    common,
    solver,
    rifles,
    loadDevelopment,
    log,
    tools,
    solverTools,
    backup,
    chronograph,
    statistics,
    more,
  },
  help: {
    ...solverArticles,
    ...rifleArticles,
    ...loadDevelopmentArticles,
    ...logArticles,
    ...toolsArticles,
    ...solverToolsArticles,
    ...backupArticles,
    ...moreArticles,
  },
};
