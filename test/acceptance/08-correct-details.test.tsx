import { screen } from "@testing-library/react-native";

import { fillFields, pressButton } from "../actions";
import { exportReportHtml, renderResult } from "../flows/loadDevelopment";

it("recalculates a 20 mm group and the PDF when the distance changes to 200 m", async () => {
  const { services } = await renderResult({
    charges: [{ shots: [{ impact: [0, 0] }, { impact: [12, 16] }] }],
  });
  expect(screen.getByLabelText(/Group 20\.0 mm, Group 0\.69 MOA/)).toBeVisible();

  await pressButton("Correct details");
  await fillFields({ "Distance shot": "200" });
  await pressButton("Save details");

  expect(screen.getByLabelText(/Group 20\.0 mm, Group 0\.34 MOA/)).toBeVisible();
  const html = await exportReportHtml(services);
  expect(html).toContain("<strong>200 m</strong>");
  expect(html).toContain("<td>0.34</td>");
});
