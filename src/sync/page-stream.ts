import type { PagePosition } from "@/api/api-types";

type PageLoader<Page> = (cursor: string | undefined) => Promise<Page>;

function isFulfilledWithin(promise: Promise<unknown>, timeoutMs: number): Promise<boolean> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(false), timeoutMs);
    promise
      .then(() => resolve(true))
      .catch(() => resolve(false))
      .finally(() => clearTimeout(timer));
  });
}

/** The pages after a cursor. Each one downloads while the caller stores the one before it. */
export class PageStream<Page extends PagePosition> {
  private readonly loadPage: PageLoader<Page>;
  private download: Promise<Page> | undefined;

  constructor(loadPage: PageLoader<Page>, cursor?: string) {
    this.loadPage = loadPage;
    this.download = this.startDownload(cursor);
  }

  /** Calls `storePage` with each page that is still unread. Throws if a download fails. */
  async forEachPage(storePage: (page: Page) => Promise<void>): Promise<void> {
    while (this.download) {
      await storePage(await this.takePage(this.download));
    }
  }

  /** Returns the next page if it arrives within `timeoutMs`. A late or failed one stays unread. */
  async readPageWithin(timeoutMs: number): Promise<Page | undefined> {
    const { download } = this;
    const hasArrived = download && timeoutMs > 0 && (await isFulfilledWithin(download, timeoutMs));
    return hasArrived ? this.takePage(download) : undefined;
  }

  private async takePage(download: Promise<Page>): Promise<Page> {
    const page = await download;
    this.download = page.hasMore ? this.startDownload(page.cursor) : undefined;
    return page;
  }

  private startDownload(cursor: string | undefined): Promise<Page> {
    const download = this.loadPage(cursor);
    // The download can fail before it is read, which must not count as an unhandled rejection.
    download.catch(() => undefined);
    return download;
  }
}
