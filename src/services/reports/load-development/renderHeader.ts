import type { LoadTestRecords } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatQuantity } from "../../../units";
import { getFixedCharge } from "../../../validation";
import { renderDetail } from "../elements";
import { html, type HtmlFragment } from "../html";
import { formatTestDay } from "./describeResult";

export const renderHeader = ({ test, limits, load, rifle }: LoadTestRecords): HtmlFragment => {
  const fixedCharge = getFixedCharge(test);
  const details = [
    renderDetail(i18n.t("loadDevelopment.report.rifle"), rifle.name),
    renderDetail(i18n.t("loadDevelopment.report.load"), load.name),
    test.powder !== "" && renderDetail(i18n.t("loadDevelopment.fields.powder"), test.powder),
    fixedCharge &&
      renderDetail(i18n.t("loadDevelopment.figures.weight"), formatQuantity(fixedCharge)),
    limits.maximum &&
      renderDetail(i18n.t("loadDevelopment.report.maximum"), formatQuantity(limits.maximum.weight)),
    renderDetail(i18n.t("loadDevelopment.report.date"), formatTestDay(test)),
  ];

  return html`<header>
      <h1>${i18n.t(`loadDevelopment.testTitles.${test.type}`)}</h1>
      <p class="distance">
        ${i18n.t("loadDevelopment.fields.distance")}
        <strong>${formatQuantity(test.distance)}</strong>
      </p>
    </header>
    <dl>${details}</dl>
    <p><small>${i18n.t("loadDevelopment.report.disclaimer")}</small></p>`;
};
