import { checkBundles } from "./native/checkBundles";
import { checkProjects } from "./native/checkProjects";
import { checkVersions } from "./native/checkVersions";

checkVersions();
void checkProjects().then(checkBundles);
