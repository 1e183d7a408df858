import { checkBundles } from "./native/checkBundles";
import { checkProjects } from "./native/checkProjects";

void checkProjects().then(checkBundles);
