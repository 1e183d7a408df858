import { type ColumnIndexes, SESSION_FIELDS, type SessionField, type SourceRow } from "./types";

/** Patterns of normalised headings, in order of priority. */
const HEADING_PATTERNS: Record<SessionField, RegExp[]> = {
  date: [
    /^(session|range|shoot|shooting|visit|trip|start|event|log|entry)?date((and)?time|fired|shot|of(session|visit|shoot))?$/,
    /^(datum|dato|fecha|timestamp)$/,
    /^(data|day|when|start|startedat)$/,
  ],
  rounds: [
    /^((no|num|number)(of)?|of)?(rounds|rds|rnds|shots)(fired|shot|used|expended|count)?$/,
    /^(round|shot|ammo)count$/,
    /^(anzahl)?(schuss|schusse|schusszahl|schoten|skott|skudd|skud|coups|tirs|disparos|colpi)$/,
    // Beside another count, a total is a running total.
    /^total(rounds|rds|shots)(fired)?$|^(rounds|shots)total$/,
    /^(fired|count|qty|quantity|anzahl|antal)$/,
  ],
  rifle: [
    /^(rifle|firearm|gun|weapon|airgun)s?(name|used|model)?$/,
    /^(waffe|gewehr|wapen|vapen|arme|arma|carabine|fusil)$/,
  ],
  venue: [
    /^(venue|location|place|club|site|ground|facility)(name)?$|^range(name|location)$|^shootingrange$/,
    /^(range|where|ort|stand|schiessstand|baan|bana|bane|lieu|lugar|poligono)$/,
  ],
  ammunition: [
    /^(ammo|ammunition|load)(name|used|type|description)?$/,
    /^(munitions?|munitie|municion|munizioni|ammunisjon|ammobrand|pellets?|bullet|cartridge)$/,
  ],
  notes: [
    /^(session|range)?(notes?|comments?|remarks?)$/,
    /^(memo|description|details|observations|notiz(en)?|bemerkung(en)?|kommentar|opmerkingen|remarques|notas)$/,
  ],
  time: [/^(session|start)?time(ofday)?$|^(uhrzeit|tijd|heure|hora)$/],
};

const DISTANCE_PATTERN = /^\d[\d\s.,/&–-]*(m|met(re|er)s?|y|yds?|yards?|x)?\.?$/i;

/** "Session_Date (UTC)" becomes "sessiondate". */
const normaliseHeading = (heading: string): string =>
  heading
    .normalize("NFD")
    .toLowerCase()
    .replaceAll("ß", "ss")
    .replace(/[([].*|[^a-z]/g, "");

const listMatchingIndexes = (normalisedHeadings: string[], field: SessionField): number[] =>
  HEADING_PATTERNS[field].flatMap((pattern) =>
    normalisedHeadings.flatMap((heading, index) => (pattern.test(heading) ? index : [])),
  );

/** A header names the date and at least one other field. */
export const isSessionHeader = (cells: string[]): boolean => {
  const headings = cells.map(normaliseHeading);
  const fields = SESSION_FIELDS.filter((field) => listMatchingIndexes(headings, field).length > 0);
  return fields.includes("date") && fields.some((field) => field !== "date" && field !== "time");
};

const hasMostlyDistances = (rows: SourceRow[], columnIndex: number): boolean => {
  const texts = rows.map(({ cells }) => cells[columnIndex]).filter(Boolean);
  return texts.filter((text) => DISTANCE_PATTERN.test(text)).length > texts.length / 2;
};

export const detectColumns = (headings: string[], rows: SourceRow[]): ColumnIndexes => {
  const normalisedHeadings = headings.map(normaliseHeading);
  const columns: ColumnIndexes = {};
  for (const field of SESSION_FIELDS) {
    // "Range" is the heading of a venue in some logs, and of a distance in others.
    columns[field] = listMatchingIndexes(normalisedHeadings, field).find(
      (index) => normalisedHeadings[index] !== "range" || !hasMostlyDistances(rows, index),
    );
  }
  return columns;
};
