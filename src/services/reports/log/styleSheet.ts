import { ELEMENT_STYLE_SHEET } from "../elements";

export const SEASON_STYLE_SHEET = `${ELEMENT_STYLE_SHEET}
  header { margin-bottom: 4pt; }
  h2 { margin-top: 14pt; break-after: avoid; }
  header strong, dd { font-size: 18pt; font-weight: bold; }
  dl { display: flex; justify-content: space-between; margin-top: 10pt; padding: 8pt 10pt; border: 1.5pt solid #000; }
  th, td { padding: 2.5pt 4pt; }
  td { vertical-align: top; }
  .species tr:last-child { font-weight: bold; }
  .entries { font-size: 8.5pt; }
  .entries tbody { border-bottom: 0.5pt solid #999; break-inside: avoid; }
  .entries th, .entries td { text-align: left; }
  .entries td { border: none; white-space: nowrap; }
  .entries .figure { text-align: right; }
  .entries .text { max-width: 72pt; white-space: normal; }
  .entries .details { padding-top: 0; color: #444; }
`;
