import { strToU8, zipSync } from "fflate";

type Cell = string | number;

const RELATIONSHIPS_URI = "http://schemas.openxmlformats.org/officeDocument/2006/relationships";

const createCellXml = (cell: Cell, address: string): string =>
  typeof cell === "number"
    ? `<c r="${address}"><v>${cell}</v></c>`
    : `<c r="${address}" t="inlineStr"><is><t>${cell.replaceAll("&", "&amp;").replaceAll("<", "&lt;")}</t></is></c>`;

const createRowXml = (cells: Cell[], rowIndex: number): string => {
  const cellsXml = cells.map((cell, columnIndex) =>
    createCellXml(cell, `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`),
  );
  return `<row r="${rowIndex + 1}">${cellsXml.join("")}</row>`;
};

/** A minimal XLSX file. A grid has at most 26 columns and can be a sparse array. */
export const createWorkbook = (gridsBySheetName: Record<string, Cell[][]>): Uint8Array => {
  const sheets = Object.entries(gridsBySheetName).map(([name, grid], index) => ({
    name,
    grid,
    id: index + 1,
  }));
  const sheetsXml = sheets.map(
    ({ name, id }) => `<sheet name="${name}" sheetId="${id}" r:id="rId${id}"/>`,
  );
  const relationshipsXml = sheets.map(
    ({ id }) =>
      `<Relationship Id="rId${id}" Type="${RELATIONSHIPS_URI}/worksheet" Target="worksheets/sheet${id}.xml"/>`,
  );

  const entries = [
    [
      "xl/workbook.xml",
      `<workbook xmlns:r="${RELATIONSHIPS_URI}"><sheets>${sheetsXml.join("")}</sheets></workbook>`,
    ],
    ["xl/_rels/workbook.xml.rels", `<Relationships>${relationshipsXml.join("")}</Relationships>`],
    ...sheets.map(({ grid, id }) => [
      `xl/worksheets/sheet${id}.xml`,
      `<worksheet xmlns:r="${RELATIONSHIPS_URI}"><sheetData>${grid.map(createRowXml).join("")}</sheetData></worksheet>`,
    ]),
  ];
  return zipSync(Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)])));
};
