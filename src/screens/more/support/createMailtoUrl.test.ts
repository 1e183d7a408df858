import { createMailtoUrl } from "./createMailtoUrl";

it("encodes the recipient, subject and body", () => {
  const draft = { recipient: "a+b@example.org", subject: "Drop & drift?", body: "5°\n#1=50%" };

  expect(createMailtoUrl(draft)).toBe(
    "mailto:a%2Bb@example.org?subject=Drop%20%26%20drift%3F&body=5%C2%B0%0D%0A%231%3D50%25",
  );
});

it("leaves an empty recipient empty", () => {
  expect(createMailtoUrl({ recipient: "", subject: "A", body: "B" })).toBe(
    "mailto:?subject=A&body=B",
  );
});
