import { findNode, type LimitedCharges } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatQuantity } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import { html, type HtmlFragment } from "../html";
import { listLimitNotes } from "./describeLimits";
import { describeCentreMovement, describeNode } from "./describeResult";
import { formatChargeRange } from "./formatCharges";

export const renderNode = (records: LimitedCharges, units: DisplayUnits): HtmlFragment => {
  const node = findNode(records);
  const range = node && formatQuantity({ text: formatChargeRange(node.charges), unit: "gr" });
  const movementNote = describeCentreMovement(records);

  return html`<section>
    <div class="node">
      <h2>${i18n.t("loadDevelopment.node.title")}</h2>
      <p class="node-range">${range ?? i18n.t("loadDevelopment.node.none")}</p>
      <p>${describeNode(records, units)}</p>
      ${listLimitNotes(records).map((note) => html`<p><strong>${note}</strong></p>`)}
    </div>
    ${movementNote && html`<p><small>${movementNote}</small></p>`}
  </section>`;
};
