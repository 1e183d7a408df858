export const SEASON_STYLE_SHEET = `
  header { display: flex; justify-content: space-between; align-items: baseline; margin-bottom: 4pt; border-bottom: 2pt solid #000; }
  h1 { font-size: 22pt; }
  h2 { margin: 14pt 0 2pt; font-size: 12pt; break-after: avoid; }
  header strong, dd { font-size: 18pt; font-weight: bold; }
  small, dt { font-size: 8.5pt; font-weight: normal; }
  h2 small { margin-left: 6pt; }
  dl { display: flex; justify-content: space-between; margin-top: 10pt; padding: 8pt 10pt; border: 1.5pt solid #000; }
  dt { text-transform: uppercase; color: #444; }
  th, td { padding: 2.5pt 4pt; text-align: left; vertical-align: top; }
  thead th { border-bottom: 1.5pt solid #000; vertical-align: bottom; }
  .species td { border-bottom: 0.5pt solid #999; }
  .species th + th, .species td + td, .figure { text-align: right; }
  .species tr:last-child { font-weight: bold; }
  .entries { font-size: 8.5pt; }
  .entries tbody { border-bottom: 0.5pt solid #999; break-inside: avoid; }
  .entries td { white-space: nowrap; }
  .entries .text { max-width: 72pt; white-space: normal; }
  .entries .details { padding-top: 0; color: #444; }
`;
