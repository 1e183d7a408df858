import { findNode } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatQuantity } from "../../../units";
import type { DisplayUnits } from "../../../units/unitSystem";
import type { ChargeResult } from "../../../validation";
import { html, type HtmlFragment } from "../html";
import { describeNode, describeNodeEvidence, describePressureLimit } from "./describeResult";
import { formatChargeRange } from "./formatCharges";

export const renderNode = (charges: readonly ChargeResult[], units: DisplayUnits): HtmlFragment => {
  const node = findNode(charges);
  const range = node && formatQuantity({ text: formatChargeRange(node.charges), unit: "gr" });
  const evidence = describeNodeEvidence(charges);
  const pressureNote = describePressureLimit(charges);

  return html`<section>
    <div class="node">
      <h2>${i18n.t("loadDevelopment.node.title")}</h2>
      <p class="node-range">${range ?? i18n.t("loadDevelopment.node.none")}</p>
      <p>${describeNode(charges, units)}</p>
      ${evidence && html`<p>${evidence}</p>`}
      ${pressureNote && html`<p><strong>${pressureNote}</strong></p>`}
    </div>
  </section>`;
};
