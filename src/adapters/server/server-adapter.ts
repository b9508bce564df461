import type { AxiosAdapter } from "axios";

export interface ServerAdapter {
  baseUrl: string;
  /** Replaces axios's transport in a runtime that has no XMLHttpRequest. */
  httpAdapter?: AxiosAdapter;
}
