export interface NetworkService {
  /**
   * Calls `listener` with the current state and after each change.
   * Returns the function that unsubscribes.
   */
  subscribe(listener: (isOnline: boolean) => void): () => void;
}
