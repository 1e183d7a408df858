import { registerRootComponent } from "expo";
import { createElement } from "react";

import { BorelineApp } from "../src/app/BorelineApp";
import { createPreviewServices } from "./createPreviewServices";

const services = createPreviewServices(new URLSearchParams(window.location.search));

registerRootComponent(() => createElement(BorelineApp, { services }));
