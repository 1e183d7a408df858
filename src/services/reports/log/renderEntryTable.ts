import { getLocalDateTime } from "../../../analytics";
import { i18n } from "../../../i18n";
import { formatDayAndTime, formatQuantity } from "../../../units";
import type { FieldEntry } from "../../../validation";
import { type Database, findRecordName } from "../../storage";
import { renderTitle } from "../elements";
import { html, type HtmlFragment } from "../html";
import { describeOutcomes } from "./describeOutcomes";
import { formatCoordinates } from "./formatCoordinates";

const renderEntry = (database: Database, entry: FieldEntry): HtmlFragment => {
  const { venueId, rifleId, sex, ageClass, carcassWeight, distance, coordinates, note } = entry;
  const venueName = findRecordName(database, "venues", venueId);
  const rifleName = findRecordName(database, "rifles", rifleId);
  const details = [rifleName, coordinates && formatCoordinates(coordinates), note]
    .filter(Boolean)
    .map((text, index) => html`${index > 0 && " · "}<bdi>${text}</bdi>`);

  return html`<tbody>
    <tr>
      <td>${formatDayAndTime(getLocalDateTime(entry))}</td>
      <td>${i18n.t(`log.outcomes.${entry.outcome}`)}</td>
      <td class="text"><strong>${entry.species}</strong></td>
      <td>${sex && i18n.t(`log.animal.sexes.${sex}`)}</td>
      <td>${ageClass && i18n.t(`log.animal.ageClasses.${ageClass}`)}</td>
      <td class="figure">${carcassWeight && formatQuantity(carcassWeight)}</td>
      <td class="text">${entry.tag}</td>
      <td class="text">${venueName}</td>
      <td class="figure">${distance && formatQuantity(distance)}</td>
    </tr>
    ${
      details.length > 0 &&
      html`<tr>
        <td></td>
        <td class="text details" colspan="8">${details}</td>
      </tr>`
    }
  </tbody>`;
};

export const renderEntryTable = (
  database: Database,
  entries: readonly FieldEntry[],
): HtmlFragment =>
  html`${renderTitle(i18n.t("log.report.entries"), describeOutcomes(entries))}
    <table class="entries">
      <thead>
        <tr>
          <th>${i18n.t("log.fields.date")}</th>
          <th>${i18n.t("log.fields.outcome")}</th>
          <th>${i18n.t("log.animal.species")}</th>
          <th>${i18n.t("log.animal.sex")}</th>
          <th>${i18n.t("log.report.columns.age")}</th>
          <th class="figure">${i18n.t("log.report.columns.weight")}</th>
          <th>${i18n.t("log.animal.tag")}</th>
          <th>${i18n.t("log.fields.venue")}</th>
          <th class="figure">${i18n.t("log.fields.distance")}</th>
        </tr>
      </thead>
      ${entries.map((entry) => renderEntry(database, entry))}
    </table>`;
