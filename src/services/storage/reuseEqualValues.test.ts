import fc from "fast-check";

import { reuseEqualValues } from "./reuseEqualValues";

it("returns the JSON of the new value", () => {
  fc.assert(
    fc.property(fc.jsonValue(), fc.jsonValue(), fc.jsonValue(), (shared, previous, next) => {
      const newValue = { shared: structuredClone(shared), changed: next };

      const result = reuseEqualValues({ shared, changed: previous }, newValue);

      expect(JSON.stringify(result)).toBe(JSON.stringify(newValue));
    }),
  );
});

it("returns the previous value if the new one equals it", () => {
  const previousValue = { shots: [{ x: 1 }] };

  expect(reuseEqualValues(previousValue, { shots: [{ x: 1 }] })).toBe(previousValue);
});

it("reuses the unchanged element of a changed array", () => {
  const previousValue = { shots: [{ x: 1 }, { x: 2 }] };

  const { shots } = reuseEqualValues(previousValue, { shots: [{ x: 1 }, { x: 3 }] });

  expect(shots[0]).toBe(previousValue.shots[0]);
});

it("omits a property that only the previous value has", () => {
  expect(reuseEqualValues({ x: 1, y: 2 }, { x: 1 })).toStrictEqual({ x: 1 });
});
