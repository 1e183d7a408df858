import { checkBundles } from "./native/checkBundles";

checkBundles();
