import { coordinatesField, splitCoordinatePair } from "./coordinatesField";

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
])("reads the pair %j", (text) => {
  expect(parseTexts(text).data).toEqual({ latitude: "51.3105", longitude: "-0.6572" });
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
  ["0.6572 W", "51.3105", "Enter a latitude from -90 to 90."],
  ["-33.9 S", "151.2", "Enter a latitude from -90 to 90."],
  ["", "-0.6572", "Enter the latitude too, or clear the longitude."],
  [`51°18'37.8"N`, "0", "Enter decimal degrees, such as 51.3105, without minutes and seconds."],
])("refuses %j with %j", (latitude, longitude, expected) => {
  expect(parseTexts(latitude, longitude).error.issues).toMatchObject([{ message: expected }]);
});
