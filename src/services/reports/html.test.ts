import { html } from "./html";

it("escapes the markup characters of a string", () => {
  expect(html`<p>${`<b>N140 & "co's"`}</p>`.markup).toBe(
    "<p>&#60;b&#62;N140 &#38; &#34;co&#39;s&#34;</p>",
  );
});

it("concatenates nested fragments without escaping them again", () => {
  const items = ["a&b", 0].map((value) => html`<i>${value}</i>`);

  expect(html`<p>${items}</p>`.markup).toBe("<p><i>a&#38;b</i><i>0</i></p>");
});

it("omits false and undefined", () => {
  expect(html`<p>${false}${undefined}</p>`.markup).toBe("<p></p>");
});
