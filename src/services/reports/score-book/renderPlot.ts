import { calculatePlotSize, getStringFace, scoreShots } from "../../../analytics";
import type { ScoredString } from "../../../validation";
import { html, type HtmlFragment } from "../html";

const PLOT_SIZE = 330;
const MARKER_RADIUS = 8;

/** The face with each plotted shot. A sighter has a dashed outline. */
export const renderPlot = (string: ScoredString): HtmlFragment => {
  const { rings, aimingMarkDiameterMm } = getStringFace(string);
  const { widthMm, heightMm } = calculatePlotSize(string);
  const scale = PLOT_SIZE / Math.max(widthMm, heightMm);

  const ringElements = rings.map(({ score, diameterMm }) => {
    const radius = (diameterMm * scale) / 2;
    return html`<circle r="${radius}" fill="none" stroke="#555" />
      <text y="${radius - 3}" fill="#555">${score}</text>`;
  });
  const markers = scoreShots(string).map(({ impact, label, role }) => {
    if (!impact) return undefined;
    const transform = `translate(${impact.x * scale} ${-impact.y * scale})`;
    return html`<g class="marker ${role}" transform="${transform}">
      <circle r="${MARKER_RADIUS}" />
      <text y="3.5">${label}</text>
    </g>`;
  });

  const viewBox = [-PLOT_SIZE / 2, -PLOT_SIZE / 2, PLOT_SIZE, PLOT_SIZE].join(" ");
  return html`<svg class="plot" viewBox="${viewBox}" font-size="10" text-anchor="middle">
    <circle r="${(aimingMarkDiameterMm * scale) / 2}" fill="#ededed" />
    ${ringElements} ${markers}
  </svg>`;
};
