import { parseLines, parseVelocities } from "../../../../test/factories/chronographFile";

describe("plain list", () => {
  it("has no name and no unit", async () => {
    expect(await parseLines("2701", "2705")).toEqual([
      { name: null, unit: null, velocities: [2701, 2705] },
    ]);
  });

  it.each([
    ["decimal commas", ["823,4", "825"], [823.4, 825]],
    ["thousands separators", ["2,701", '"2,705.5"', "2 710"], [2701, 2705.5, 2710]],
    ["a rising thousands digit", ["1,995", "2,005"], [1995, 2005]],
    ["missed shots", ["0", "2701", "-", "2705"], [null, 2701, null, 2705]],
    ["titles", ["6.5 Creedmoor", "2026-05-12", "-----", "2701"], [2701]],
    ["padding", ["2701,,", ",,", "2705,,"], [2701, 2705]],
    ["shot numbers", ["1,2701", "2;2705", "4. 2710"], [2701, 2705, 2710]],
    ["a header and shot numbers", ["Shot,Velocity", "1,823", "2,825"], [823, 825]],
    ["full-width digits", ["２７０１", "2705"], [2701, 2705]],
    ["a misread", ["2701", "27", "2705"], [2701, 27, 2705]],
  ])("reads a list with %s", async (_, lines, expected) => {
    expect(await parseVelocities(...lines)).toEqual(expected);
  });

  it.each([
    [["Velocity (m/s)", "823"], "m/s"],
    [["2701 fps", "2705fps"], "fps"],
    [["Breeze 3 m/s", "1050"], null],
  ])("finds the unit of %j", async (lines, expected) => {
    const [series] = await parseLines(...lines);

    expect(series.unit).toBe(expected);
  });

  it.each([
    [["27O1", "2705", "2710"], "Row 1: “27O1” isn't a velocity"],
    [["2701 cold bore", "2705", "2710"], "Row 1: “2701 cold bore” isn't a velocity"],
    [["2701", "2705", "", "Average 2703"], "Row 4: “Average 2703” isn't a velocity"],
    [["about 2701", "2705", "2710"], "Row 1: “about 2701” isn't a velocity"],
    [["#REF!", "2705", "2710"], "Row 1: “#REF!” isn't a velocity"],
    [["1,823", "2,825"], "Row 1: “1,823” can be read in two ways"],
    [["1,2800", ",2810", ",2820"], "Row 1: “1,2800” can be read in two ways"],
    [["823,825", "821,824"], "Row 1: “823,825” can be read in two ways"],
  ])("names the row that prevents reading %j", async (lines, message) => {
    await expect(parseLines(...lines)).rejects.toThrow(message);
  });

  it.each([
    ["charge weights", ["41.0", "41.3"]],
    ["charges beside velocities", ["41.0;2701", "41.3;2720"]],
    ["a second column", ["Velocity,Temperature", "2701,21", "2705,22"]],
    ["another numbered quantity", ["Item,Price", "1,1200", "2,1350"]],
  ])("does not take %s for a list", async (_, lines) => {
    await expect(parseLines(...lines)).rejects.toMatchObject({ code: "unknownFormat" });
  });
});
