import { GARMIN_HEADER, parseVelocities } from "../../../test/factories/chronographFile";

describe("shot table", () => {
  it.each([
    ["a zero or blank reading as a missed shot", ["1,0.0", "2,,", "3,2703"], [null, null, 2703]],
    [
      "a missed shot for a bare shot number",
      ["1,2800", "2", "3,2820", "4"],
      [2800, null, 2820, null],
    ],
    ["nothing for a note between two shots", ["1,2800", "wind rose", "2,2820"], [2800, 2820]],
    ["nothing for a summary without dashes", ["1,2800", "Average,2800"], [2800]],
    ["nothing for a gap in the numbering", ["2,2702", "5,2705"], [2702, 2705]],
    ["a quoted decimal comma in a wide row", ['1,"823,4",0,,,low, left'], [823.4]],
    ["an implausible reading", ["1,12", "2,9000"], [12, 9000]],
    ["the firing order of a sorted sheet", ["2,2690", "1,2710"], [2710, 2690]],
    [
      "the file's order if the numbering restarts",
      ["1,2701", "2,2702", "1,2703"],
      [2701, 2702, 2703],
    ],
  ])("gives %s", async (_, lines, expected) => {
    expect(await parseVelocities(GARMIN_HEADER, ...lines)).toEqual(expected);
  });

  it.each([
    [["1,2701", "2,27x5"], "Row 3: “27x5” isn't a velocity"],
    [["1,-2701"], "Row 2: “-2701” isn't a velocity"],
    [["1,2.701"], "Row 2: “2.701” can be read in two ways"],
    [["1,2701,5,0,0,2268,4,10:00:00,"], "Row 2: “2701,5” can be read in two ways"],
    [["1,2701", ",2702", "3,2703"], "Row 3 has a velocity but no shot number"],
    [[",2701", ",2702"], "Row 2 has a velocity but no shot number"],
    [["1,2800", ",2810", ",2820"], "Row 3 has a velocity but no shot number"],
    [["1,2800", "2a,2810"], "Row 3 has a velocity but no shot number"],
    [["1,2800", "2 2810", "3,2820"], "Row 3: “2 2810” is among the shots"],
    [["1,2800", "2;2810"], "Row 3: “2;2810” is among the shots"],
    [["1,2800", "2810,", "2,2820"], "Row 3: “2810” is among the shots"],
    [["1,2800", "no reading", "3,2820"], "Row 3: “no reading” is among the shots"],
    [["1,2701", "-,,", "2,2702"], "Row 4 looks like a shot"],
  ])("names the row that prevents reading %j", async (lines, message) => {
    await expect(parseVelocities(GARMIN_HEADER, ...lines)).rejects.toThrow(message);
  });
});
