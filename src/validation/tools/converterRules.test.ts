import { getConverterRule, parseConverterField } from "./converterRules";

const parseTemperature = (text) =>
  parseConverterField({ text, unit: "°C" }, getConverterRule("temperature"));

it.each(["", " ", "-", ".", "−,"])("reports no error for the incomplete number %j", (text) => {
  expect(parseTemperature(text)).toEqual({});
});

it.each(["-273.16", "100001"])("refuses a temperature of %s °C", (text) => {
  expect(parseTemperature(text).error).toBe("Enter a temperature from -273.1 to 100000 °C.");
});

it("reads a typographic minus sign", () => {
  expect(parseTemperature("−40").value.text).toBe("-40");
});

it.each(["2,500", "2.500"])("reads %s fps as thousands", (text) => {
  expect(parseConverterField({ text, unit: "fps" }, getConverterRule("velocity")).value.text).toBe(
    "2500",
  );
});
