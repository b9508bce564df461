export type NetworkListener = (isOnline: boolean) => void;

export interface NetworkAdapter {
  /** Calls `listener` at once and then on each change. Returns the unsubscribe function. */
  subscribe(listener: NetworkListener): () => void;
}
