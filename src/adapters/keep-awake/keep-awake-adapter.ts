export interface KeepAwakeAdapter {
  /** Prevents the screen from sleeping until the returned function is called. */
  acquireLock(tag: string): () => void;
}
