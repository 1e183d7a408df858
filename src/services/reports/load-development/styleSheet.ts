import { ELEMENT_STYLE_SHEET } from "../elements";

/**
 * Sections and photos are inline blocks, which a page break never splits, also where the print
 * engine ignores `break-inside`. Each is therefore shorter than a page.
 */
export const LOAD_TEST_STYLE_SHEET = `${ELEMENT_STYLE_SHEET}
  section { display: inline-block; width: 100%; padding-top: 12pt; vertical-align: top; }
  dl { display: flex; gap: 14pt; margin: 8pt 0 4pt; }
  dl div { flex: 1 1 auto; min-width: 56pt; }
  .shots th, .shots td { text-align: left; }
  td + td:not(:last-child), .shots td + td { white-space: nowrap; }
  .shots small { display: block; }
  .shots td { padding-top: 1.5pt; padding-bottom: 1.5pt; line-height: 1.2; vertical-align: top; }
  svg { display: block; width: 100%; }
  .distance strong { margin-left: 4pt; font-size: 18pt; }
  .outcome { border: 1.5pt solid #000; padding: 8pt 10pt; }
  .outcome-value { font-size: 18pt; font-weight: bold; }
  .suggested { background: #e6e6e6; }
  .finding { margin-top: 3pt; line-height: 1.15; }
  .ranking { display: flex; }
  .ranking div { flex: 1; min-width: 0; }
  .ranking small { display: flex; align-items: center; line-height: 1.1; overflow: hidden; }
  .ranking svg { flex: none; width: auto; }
  .group { display: inline-block; width: 19.9%; padding: 3pt; vertical-align: top; text-align: center; }
  .group svg { border: 0.5pt solid #999; }
  .notes { white-space: pre-wrap; }
  .photo { display: inline-block; width: 49%; padding: 0 4pt; vertical-align: top; text-align: center; }
  .photo img { display: block; width: 100%; height: 210pt; object-fit: contain; }
`;
