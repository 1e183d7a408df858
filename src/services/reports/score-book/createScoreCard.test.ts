import { createTestDatabase } from "../../../../test/factories/database";
import { createSession } from "../../../../test/factories/log";
import { createPlottedString } from "../../../../test/factories/scoredString";
import { renderDocument } from "../renderDocument";
import { createScoreCard } from "./createScoreCard";

const createMarkup = (overrides) => {
  const string = createPlottedString(
    [
      [0, 0],
      [250, 0],
    ],
    { sighterCount: 0, ...overrides },
  );
  return renderDocument(
    createScoreCard(createTestDatabase(), { string, session: createSession() }),
  );
};

it("prints the total and the points lost", () => {
  const markup = createMarkup();

  expect(markup).toMatch(/<strong>9\.1<\/strong>\s+of 10\.2/);
  expect(markup).toContain("1 to wind · 0 to elevation");
});

it("escapes the name of the string", () => {
  expect(createMarkup({ name: "<b>Final" })).toContain("<h1>&#60;b&#62;Final</h1>");
});
