import {
  EMPTY_PROJECTILE_FILTER,
  filterProjectiles,
  findNearestProjectiles,
  listProjectiles,
  searchProjectiles,
} from ".";

const searchIds = (query) => searchProjectiles(query).map(({ id }) => id);

const QUERIES_BY_ID = {
  "hornady-eld-match-264-140gr": [
    ".264 140gr eld",
    "ELD-M 140 6.5 mm",
    "140 grain eldm",
    "hornaday 6,5 140 eld match",
    "26331",
  ],
  "hornady-eld-x-264-143gr": ["143 ELD-X", "eldx 143", "hronady eld x 143g"],
  "hornady-precision-hunter-eld-x-6-5-creedmoor-143gr": [
    "hornady creed 143",
    "6.5cm 143 precision hunter",
    "65 creedmore hornady eldx",
  ],
  "sierra-matchking-hpbt-308-175gr": ["175 smk", "30 cal 175 SMK", "sierra #2275"],
  "sierra-tipped-matchking-224-77gr": ["77 tmk", "223 77 tipped match king", "5.56 TMK 77"],
  "federal-gold-medal-sierra-matchking-bthp-308-win-168gr": [
    "GM308M",
    "fgmm 308 168 smk",
    "federal premium 168 matchking .308 Winchester",
  ],
  "winchester-power-point-308-win-150gr": ["win 308 150 power point"],
  "remington-core-lokt-psp-30-06-springfield-180gr": [
    "30-06 180 core lokt psp",
    "3006 corelokt 180 psp",
    ".30-06 Sprg. 180gr. PSP Core-Lokt",
  ],
  "norma-oryx-6-5x55-se-156gr": ["6,5×55 oryx", "6.5 x 55 swede oryx", "oryx 6.5x55 10,1 g"],
  "lapua-scenar-l-gb554-284-180gr": ["4PL7401", "4 HL 7401", "gb554", "7mm scenar-l 180"],
  "swift-scirocco-308-180gr": ["swift scirocco 308 180"],
  "cci-standard-velocity-22-lr-40gr": ["cci sv", "22lr cci standard"],
  "hn-baracuda-match-217-21-14gr": ["barracuda match .22", "H&N baracuda match 5.5"],
  "hn-field-target-trophy-177-8-64gr": ["H&N FTT 4.52"],
  // No factory cartridge in the library has this bullet.
  "hornady-a-tip-match-264-153gr": ["6.5 creedmoor 153 a-tip"],
};

it.each(
  Object.entries(QUERIES_BY_ID).flatMap(([id, queries]) => queries.map((query) => [query, id])),
)("ranks first for %j: %s", (query, expectedId) => {
  expect(searchIds(query)[0]).toBe(expectedId);
});

it.each(["140 6.5", "6.5 mm 140 gr", ".264 140", "0.264 in 140gr", "264 cal 140"])(
  "finds for %j the same rows as for 6.5 140",
  (query) => {
    expect(searchIds(query).sort()).toEqual(searchIds("6.5 140").sort());
  },
);

it("reads 30-30 as one cartridge, not as a calibre twice", () => {
  const cartridges = searchProjectiles("30-30").map(({ cartridge }) => cartridge);

  expect(new Set(cartridges)).toEqual(new Set([".30-30 Win"]));
});

it("completes a weight that is still being typed", () => {
  expect(searchIds("308 smk 17")).toContain("sierra-matchking-hpbt-308-175gr");
});

it("finds every row that has a product number by that number", () => {
  const missedRows = listProjectiles().filter(
    (row) => row.productNumber && !searchProjectiles(row.productNumber).includes(row),
  );

  expect(missedRows).toEqual([]);
});

it.each(["jsb exact", "eley tenex", "constructor", "(((", "6.5 ".repeat(50)])(
  "finds nothing for %j",
  (query) => {
    expect(searchIds(query)).toEqual([]);
  },
);

describe("findNearestProjectiles", () => {
  it.each([
    [
      "Hornady American Whitetail 308 Win 150 gr InterLock SP",
      "hornady-american-whitetail-interlock-308-win-150gr",
    ],
    [
      "Winchester Super-X Power Point 30-06 150 grain",
      "winchester-power-point-30-06-springfield-150gr",
    ],
    [
      "Federal Fusion 308 Win 165 grain bonded soft point 2700 fps",
      "federal-fusion-sp-308-win-165gr",
    ],
    ["JSB Exact .177 8.44", "hn-baracuda-8-178-8-44gr"],
  ])("ranks first for %j: %s", (query, expectedId) => {
    expect(findNearestProjectiles(query)[0].id).toBe(expectedId);
  });

  it("lists no other cartridge or weight", () => {
    const rows = findNearestProjectiles("Winchester Super X 308 150");

    expect(
      new Set(rows.map(({ cartridge = ".308 Win", weightGr }) => `${cartridge} ${weightGr}`)),
    ).toEqual(new Set([".308 Win 150"]));
  });

  it.each(["jsb exact", "eley 22"])("finds nothing for %j", (query) => {
    expect(findNearestProjectiles(query)).toEqual([]);
  });
});

it("returns the whole library for a blank query", () => {
  expect(searchProjectiles(" ")).toHaveLength(4329);
});

it.each([
  [{ kind: "pellet" }, 125],
  [{ kind: "cartridge" }, 2008],
  [{ maker: "SK" }, 2],
  [{ calibre: ".264 · 6.5 mm" }, 446],
])("filters by %j", (filter, expectedCount) => {
  const rows = filterProjectiles(listProjectiles(), { ...EMPTY_PROJECTILE_FILTER, ...filter });

  expect(rows).toHaveLength(expectedCount);
});
