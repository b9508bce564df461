import { html } from "../html";

it("escapes interpolated text", () => {
  expect(html`<p>${'Pads <worn> & 17" rotors'}</p>`.markup).toBe(
    "<p>Pads &lt;worn&gt; &amp; 17&quot; rotors</p>",
  );
});

it("escapes nested templates only once", () => {
  expect(html`<p>${[html`<b>${"A & B"}</b>`]}</p>`.markup).toBe("<p><b>A &amp; B</b></p>");
});

it("omits absent values but keeps zero", () => {
  expect(html`${false}${null}${undefined}${0}`.markup).toBe("0");
});
