import "./browser/coveredScreens.css";

import { registerRootComponent } from "expo";
import { createElement } from "react";

import { BorelineApp } from "../src/app/BorelineApp";
import { emulateFontScale } from "./browser/emulateFontScale";
import { createPreviewServices } from "./createPreviewServices";

const query = new URLSearchParams(window.location.search);
const services = createPreviewServices(query);
if (query.has("fontScale")) emulateFontScale(Number(query.get("fontScale")));

registerRootComponent(() => createElement(BorelineApp, { services }));
