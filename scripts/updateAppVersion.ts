import { writeFileSync } from "node:fs";

import appJson from "../app.json";
import appPackage from "../package.json";

// `npm version` runs this script. Both stores refuse an upload whose build number was used before.
const { expo } = appJson;
expo.version = appPackage.version;
expo.android.versionCode += 1;
expo.ios.buildNumber = String(expo.android.versionCode);

writeFileSync("app.json", JSON.stringify(appJson, undefined, 2));
