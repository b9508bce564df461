import type { ApiClient, ApiRequest } from "@/api/api-client";
import { ConnectionError } from "@/api/api-error";

import type { NetworkFault } from "./commands";

/** Small, so that most pulls take several pages. */
const PAGE_SIZE = 4;

export class SimulatedNetwork {
  private readonly apiClient: ApiClient;
  private readonly delayedRequests: ApiRequest[] = [];

  constructor(apiClient: ApiClient) {
    this.apiClient = apiClient;
  }

  async sendRequest<Body>(request: ApiRequest, fault: NetworkFault): Promise<Body> {
    switch (fault) {
      case "none":
        return this.deliverRequest(request);
      case "repeated":
        await this.deliverRequest(request);
        return this.deliverRequest(request);
      case "responseDropped":
        await this.deliverRequest(request);
        break;
      case "delayed":
        // A late pull has no effect, because nothing reads its response.
        if (request.method === "POST") {
          this.delayedRequests.push(request);
        }
        break;
      case "requestDropped":
        break;
    }
    throw new ConnectionError(`Simulated fault: ${fault}`);
  }

  async deliverDelayedRequests(maxCount: number): Promise<void> {
    for (const request of this.delayedRequests.splice(0, maxCount)) {
      await this.deliverRequest(request);
    }
  }

  private deliverRequest<Body>(request: ApiRequest): Promise<Body> {
    const params = request.method === "GET" ? { ...request.params, limit: PAGE_SIZE } : undefined;
    return this.apiClient.sendRequest({ ...request, params });
  }
}
