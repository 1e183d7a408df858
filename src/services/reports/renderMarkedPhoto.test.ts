import { createAlignment } from "../../../test/factories/photoMeasurement";
import { renderMarkedPhoto } from "./renderMarkedPhoto";

// The photo shows 200 mm in a view box of 360, with the aim point at its centre.
const HOLES = [{ impact: { x: 50, y: 25 }, label: "1", isFlyer: false }];

const renderMarkup = (groupChanges) =>
  renderMarkedPhoto("data:,", [{ alignment: createAlignment(), holes: HOLES, ...groupChanges }])
    .markup;

it("draws a hole at its position on the photo", () => {
  expect(renderMarkup()).toContain("M270 135h");
});

it("turns the photo upright", () => {
  expect(renderMarkup({ alignment: createAlignment({ quarterTurnCount: 3 }) })).toContain(
    "rotate(270deg)",
  );
});

it("labels the aim point with the name of the group, as text", () => {
  expect(renderMarkup({ name: "<b>" })).toContain(">&#60;b&#62;</text>");
});
