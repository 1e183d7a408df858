import { parseDateCell } from "./parseDateCell";

it.each([
  "2025-03-08",
  "2025/3/8",
  "2025. 03. 08.",
  "20250308",
  "08.03.2025",
  "8/3/25",
  "Sat 08/03/2025",
  "8 Mar 2025",
  "08-Mar-25",
  "08MAR2025",
  "2025-Mar-08",
  "Saturday, March 8th, 2025",
  "March 8, 2025 at 11:30 PM",
  "8. März 2025",
  "2025-03-08T23:30:00-07:00",
  "2025-03-08T00:15:00.000+13:00",
  "45724",
  "45724.99",
])("reads %s as 8 March 2025", (text) => {
  expect(parseDateCell(text, "dayFirst").day).toBe("2025-03-08");
});

it("does not take a French Tuesday for March", () => {
  expect(parseDateCell("mardi 8 avril 2025", "dayFirst").day).toBe("2025-04-08");
});

it.each(["", "Total", "46", "31/02/2025", "2025-13-01", "March 2025", "8 Mar", "8/3", "8/3/202"])(
  "refuses %j",
  (text) => {
    expect(parseDateCell(text, "dayFirst")).toBeUndefined();
  },
);

it.each([
  ["2025-03-08T12:00:00.0000000-07:00", "12:00", -420],
  ["2025-03-08 09:05 +0530", "09:05", 330],
  ["2025-03-08T23:30:00Z", "23:30", 0],
  ["3/8/2025 2:30:00 PM", "14:30", undefined],
])("reads the time and the offset of %s", (text, time, utcOffsetMinutes) => {
  expect(parseDateCell(text, "monthFirst")).toEqual({ day: "2025-03-08", time, utcOffsetMinutes });
});
