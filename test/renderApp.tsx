import { render, screen } from "@testing-library/react-native";

import { createFakeServices } from "../dev/fakes/createFakeServices";
import { BorelineApp } from "../src/app/BorelineApp";
import { Database } from "../src/services/storage";
import { advanceFrame } from "./actions";

/** Renders the whole app on fakes. `addRecords(database)` stores records before the app starts. */
export const renderApp = async ({
  addRecords,
  failures,
  services = createFakeServices({ failures }),
} = {}) => {
  addRecords?.(new Database(services));
  render(<BorelineApp services={services} />);
  await advanceFrame();
  return { services };
};

/** Simulates a force-quit: only what `services` has stored survives. */
export const restartApp = async (services) => {
  screen.unmount();
  await renderApp({ services });
};
