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
    { sighterCount: 0 },
  );
  return renderDocument(
    createScoreCard(createTestDatabase(), {
      string: { ...string, ...overrides },
      session: createSession(),
    }),
  );
};

it("prints the total and the points lost", () => {
  const markup = createMarkup();

  expect(markup).toMatch(/<strong>9\.1<\/strong>\s+of 10\.2/);
  expect(markup).toContain("1 to wind · 0 to elevation");
});

describe("an imported shot that is 0.2 MIL right", () => {
  const shot = { role: "counting", impact: { x: 120, y: 0 } };
  const getTableText = (shots) =>
    createMarkup({ shots })
      .split("<tbody>")[1]
      .replace(/(<[^>]+>|\s)+/g, " ")
      .trim();

  it("prints only the change that it needed", () => {
    expect(getTableText([shot])).toBe("1 L 0.2 0 5");
  });

  it("prints no true setting before the first shot with a setting", () => {
    const laterShot = { ...shot, setting: { windage: 10, elevation: 48 } };

    expect(getTableText([shot, laterShot])).toBe("1 — — — — 5 2 R 1 R 0.8 4.8 4.8 5");
  });
});

it("escapes the name of the string", () => {
  expect(createMarkup({ name: "<b>Final" })).toContain("<h1>&#60;b&#62;Final</h1>");
});
