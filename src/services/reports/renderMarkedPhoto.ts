import { createMarkDrawing, listContainedPhotoMarks, TAG_FONT_SIZE } from "../../charts/marks";
import { PALETTES } from "../../theme";
import type { MarkedGroup } from "../../types";
import { html, type HtmlFragment } from "./html";

/** The drawing is laid out at this size, and printed at two thirds of it. */
const SIDE_LENGTH = 360;
const PRINTED_SIDE_PT = 240;
const LAYER_STYLE = "position: absolute; top: 0; left: 0; width: 100%; height: 100%";

/** The photo at `source`, upright, under the marks of `groups`, which must not be empty. */
export const renderMarkedPhoto = (source: string, groups: readonly MarkedGroup[]): HtmlFragment => {
  const marks = listContainedPhotoMarks(groups, SIDE_LENGTH);
  const size = { width: SIDE_LENGTH, height: SIDE_LENGTH };
  const { paths, texts } = createMarkDrawing(marks, size, "beside", PALETTES.daylight);
  const rotationDeg = 90 * groups[0].alignment.quarterTurnCount;

  const pathElements = paths.map(
    ({ d, fill, stroke, strokeWidth, strokeDasharray = "none" }) =>
      html`<path
        d="${d}"
        fill="${fill}"
        stroke="${stroke}"
        stroke-width="${strokeWidth}"
        stroke-dasharray="${strokeDasharray}"
      />`,
  );
  const textElements = texts.map(
    ({ x, y, fill, label }) => html`<text x="${x}" y="${y}" fill="${fill}">${label}</text>`,
  );

  return html`<div
    style="position: relative; width: ${PRINTED_SIDE_PT}pt; height: ${PRINTED_SIDE_PT}pt; margin: auto"
  >
    <img
      alt=""
      src="${source}"
      style="${LAYER_STYLE}; object-fit: contain; transform: rotate(${rotationDeg}deg)"
    />
    <svg
      viewBox="0 0 ${SIDE_LENGTH} ${SIDE_LENGTH}"
      style="${LAYER_STYLE}; font: bold ${TAG_FONT_SIZE}px monospace"
      text-anchor="middle"
      stroke-linecap="round"
      stroke-linejoin="round"
    >
      ${pathElements}${textElements}
    </svg>
  </div>`;
};
