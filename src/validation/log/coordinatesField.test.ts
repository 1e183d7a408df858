import { coordinatesField } from "./coordinatesField";
import { splitCoordinatePair } from "./splitCoordinatePair";

const parseTexts = (latitude, longitude = "") =>
  coordinatesField.safeParse({ latitude, longitude });

it.each([
  "51.3105, -0.6572",
  "51.3105,-0.6572",
  " 51.3105 −0.6572\n",
  "51.3105\t-0.6572",
  "(51.3105, -0.6572)",
  "51,3105, -0,6572",
  "51,3105;-0,6572",
  "51.3105° N, 0.6572° W",
  "51.3105n 0.6572w",
  "N 51.3105, W 0.6572",
  "N51.3105 W0.6572",
  "N 51° 18.630 W 000° 39.432",
  "N 51 18.630 W 0 39.432",
  "geo:51.3105,-0.6572",
  "geo:51.3105,-0.6572,30;u=35",
  "geo:0,0?q=51.3105,-0.6572(Heath)",
])("reads the pair %j", (text) => {
  expect(parseTexts(text).data).toEqual({ latitude: "51.3105", longitude: "-0.6572" });
});

// 18' 37.8" are 0.31050°, and 39' 25.9" are 0.65719°.
it.each([
  [`51°18'37.8"N 0°39'25.9"W`, ""],
  ["51°18’37.8”N, 0°39’25.9”W", ""],
  ["", "51° 18′ 37.8″ N 0° 39′ 25.9″ W"],
  [`51°18'37.8"N`, `0°39'25.9"W`],
])("converts the seconds of %j with %j", (latitude, longitude) => {
  expect(parseTexts(latitude, longitude).data).toEqual({
    latitude: "51.3105",
    longitude: "-0.65719",
  });
});

it("does not read two decimals as minutes", () => {
  expect(parseTexts("N 51.31, W 0.45").data).toEqual({ latitude: "51.31", longitude: "-0.45" });
});

it.each([
  [`51°18'37.8"N`, "0"],
  [`51°18'37.8", -0°39'25.9"`, ""],
  [`51°78'37.8"N 0°39'25.9"W`, ""],
])("refuses the minutes of %j with %j", (latitude, longitude) => {
  expect(parseTexts(latitude, longitude).error.issues[0].message).toMatch(
    /^Write both the same way/,
  );
});

it("does not read the placeholder of an address link as a position", () => {
  expect(splitCoordinatePair("geo:0,0?q=Heath+Range")).toBeUndefined();
});

it("reads a southern and eastern position", () => {
  expect(parseTexts("33.9° S", "151.2° E").data).toEqual({ latitude: "-33.9", longitude: "151.2" });
});

it.each(["51,3105", "51.3105", "51.3105 N", "51° 18.63", "51 18.63", "51.3, -0.6, 45.0"])(
  "does not split %j",
  (text) => {
    expect(splitCoordinatePair(text)).toBeUndefined();
  },
);

it("accepts two blank fields as no coordinates", () => {
  expect(parseTexts(" ", "")).toEqual({ success: true, data: undefined });
});

it.each([
  ["90.1", "0", "Enter a latitude from -90 to 90."],
  ["0", "-180.1", "Enter a longitude from -180 to 180."],
  ["0.6572 W", "51.3105", "That can't be read as a latitude. Enter just the number."],
  ["-33.9 S", "151.2", "That can't be read as a latitude. Enter just the number."],
  ["", "-0.6572", "Enter the latitude too, or clear the longitude."],
])("refuses %j with %j", (latitude, longitude, expected) => {
  expect(parseTexts(latitude, longitude).error.issues).toMatchObject([{ message: expected }]);
});
