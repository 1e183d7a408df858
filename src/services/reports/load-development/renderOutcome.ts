import { formatVariant } from "../../../validation";
import { html, type HtmlFragment } from "../html";
import type { TestOutcome } from "./describeResult";

export const renderOutcome = (
  { title, value, emptyText, explanation, warnings }: TestOutcome,
  footnote?: string,
): HtmlFragment =>
  html`<section>
    <div class="outcome">
      <h2>${title}</h2>
      <p class="outcome-value">${value ? formatVariant(value) : emptyText}</p>
      <p>${explanation}</p>
      ${warnings.map((warning) => html`<p><strong>${warning}</strong></p>`)}
    </div>
    ${footnote && html`<p><small>${footnote}</small></p>`}
  </section>`;
