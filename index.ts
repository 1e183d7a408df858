import { registerRootComponent } from "expo";
import { createElement } from "react";

import { BorelineApp } from "./src/app/BorelineApp";
import { createDeviceServices } from "./src/services/device/createDeviceServices";

const services = createDeviceServices();

registerRootComponent(() => createElement(BorelineApp, { services }));
