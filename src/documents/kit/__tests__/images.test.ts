import { renderPhotos } from "../blocks";
import { html } from "../html";
import { embedImages, renderMediaImage } from "../images";
import { renderDocument } from "../layout";

const { markup } = renderDocument({
  title: "Invoice",
  business: { name: "Ortega", logoRemoteId: "logo" },
  body: renderPhotos("Photos", [{ mediaId: "rotor" }]),
});

it("inlines the logo and the photos", async () => {
  const result = await embedImages(markup, async (mediaId) => `data:${mediaId}`);

  expect(result.markup.match(/src="[^"]*"/g)).toEqual(['src="data:logo"', 'src="data:rotor"']);
});

it("omits and counts the images that it cannot read", async () => {
  const result = await embedImages(markup, async () => undefined);

  expect(result).toEqual({ markup: expect.not.stringContaining("<img"), missingImageCount: 2 });
});

it("ignores an image reference that a user typed", async () => {
  const typedMarkup = html`${renderMediaImage("receipt").markup}`.markup;

  expect((await embedImages(typedMarkup, async () => "data:receipt")).markup).toBe(typedMarkup);
});
