import { formatConversion } from "../../src/screens/tools/converters/formatConversion";
import { getConverterRule } from "../../src/validation";

// The angles follow the specification's formulas.
describe.each([
  ["distance", "914.4 m", "1000 yd"],
  ["length", "7.8232 mm", "0.308 in"],
  ["mass", "6.479891 g", "100 gr"],
  ["velocity", "304.8 m/s", "1000 fps"],
  ["energy", "1355.818 J", "1000 ft·lbf"],
  ["angle", "1.047 MIL", "3.6 MOA"],
  ["angle", "10 cm@100m", "3.6 in@100yd"],
  ["pressure", "677.2777 hPa", "20 inHg"],
  ["temperature", "-20 °C", "-4 °F"],
])("%s, %s and %s", (converterId, ...labels) => {
  const [metric, imperial] = labels.map((label) => {
    const [text, unit] = label.split(" ");
    return { text, unit };
  });

  it("has a converter with both units", () => {
    expect(getConverterRule(converterId).units).toEqual(
      expect.arrayContaining([metric.unit, imperial.unit]),
    );
  });

  it("converts in both directions", () => {
    expect(formatConversion(metric, imperial.unit)).toBe(imperial.text);
    expect(formatConversion(imperial, metric.unit)).toBe(metric.text);
  });
});
