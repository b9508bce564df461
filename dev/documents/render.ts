import { readdirSync } from "node:fs";
import path from "node:path";
import { pathToFileURL } from "node:url";
import { parseArgs } from "node:util";

import type { Browser } from "@playwright/test";

import { addIosPagination } from "@/adapters/print/ios-pagination";
import { embedImages } from "@/documents/kit/images";
import { PAGE_POINTS } from "@/documents/kit/page-metrics";
import { launchChromium } from "@dev/browser/chromium";
import { runScript } from "@dev/stack/run-script";

import type { DocumentSample } from "./sample";
import { readSampleImage } from "./sample-images";

/** Imitates iOS, which applies the margins natively and does not repeat table headings. */
const IOS_STYLES = `@page { margin: ${PAGE_POINTS.margin}pt !important; } thead { display: table-row-group; }`;

const { values: options, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    output: { type: "string", default: "screenshots/documents" },
    ios: { type: "boolean", default: false },
  },
});

async function loadSamples(): Promise<DocumentSample[]> {
  const directory = path.resolve("dev/documents/samples");
  const modules: { samples: DocumentSample[] }[] = await Promise.all(
    readdirSync(directory).map((name) => import(pathToFileURL(path.join(directory, name)).href)),
  );
  const namePattern = new RegExp(namePatterns.join("|"));
  return modules.flatMap(({ samples }) => samples).filter(({ name }) => namePattern.test(name));
}

async function writePdf(browser: Browser, sample: DocumentSample): Promise<void> {
  const document = await sample.render();
  const { markup } = await embedImages(document.markup, readSampleImage);
  const page = await browser.newPage();
  await page.setContent(options.ios ? addIosPagination(markup) : markup);
  if (options.ios) await page.addStyleTag({ content: IOS_STYLES });
  const filePath = path.join(options.output, `${sample.name}${options.ios ? "-ios" : ""}.pdf`);
  await page.pdf({ path: filePath, preferCSSPageSize: true });
  await page.close();
  console.log(filePath);
}

runScript(async () => {
  const samples = await loadSamples();
  if (samples.length === 0) throw new Error(`No sample name matches ${namePatterns.join(" or ")}`);

  const browser = await launchChromium();
  try {
    for (const sample of samples) await writePdf(browser, sample);
  } finally {
    await browser.close();
  }
});
