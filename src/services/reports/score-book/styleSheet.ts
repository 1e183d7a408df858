import { ELEMENT_STYLE_SHEET } from "../elements";

export const SCORE_CARD_STYLE_SHEET = `${ELEMENT_STYLE_SHEET}
  header { gap: 12pt; align-items: flex-end; padding-bottom: 6pt; }
  header > div { min-width: 0; }
  h1 { font-size: 20pt; line-height: 1.15; }
  h2 { margin: 0; font-size: 11pt; }
  h2 small { margin: 0; }
  .total { flex: none; text-align: right; }
  .total strong { display: block; font-size: 30pt; line-height: 1; }
  .figures { display: grid; grid-template-columns: 1fr 1fr; gap: 14pt; margin: 12pt 0 8pt; }
  .plot { border: 1pt solid #000; }
  .marker circle { stroke: #fff; }
  .marker text { fill: #fff; font-weight: bold; }
  .marker.sighter circle { fill: #fff; stroke: #000; stroke-dasharray: 3 2; }
  .marker.sighter text { fill: #000; }
  .losses { margin-bottom: 8pt; padding: 5pt 8pt; border: 1.5pt solid #000; }
  th, td { padding: 1pt 6pt; }
  tr.sighter { background: #ededed; }
`;
