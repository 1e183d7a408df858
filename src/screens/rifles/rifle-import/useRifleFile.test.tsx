import { renderHook } from "@testing-library/react-native";

import { createFakeServices } from "../../../../dev/fakes/createFakeServices";
import { advanceFrame } from "../../../../test/actions";
import { createRifleFile } from "../../../../test/factories/rifleFile";
import { ServicesContext } from "../../../hooks";
import { useRifleFile } from "./useRifleFile";

it("reads a file that was picked before the screen opened", async () => {
  const services = createFakeServices();
  const document = {
    temporaryUri: services.fileSystem.getCacheUri("received"),
    fileName: "received",
  };
  services.fileSystem.appendText(document.temporaryUri, JSON.stringify(createRifleFile()));

  const { result } = renderHook(() => useRifleFile(document), {
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceFrame();

  expect(result.current).toMatchObject({
    isBusy: false,
    result: { content: { rifle: { name: "Match rifle .308" } } },
  });
});
