export interface AppStateService {
  /** False in the background and in iOS's `inactive` state. */
  isActive(): boolean;
  /** Returns the function that unsubscribes `listener`. */
  addChangeListener(listener: (isActive: boolean) => void): () => void;
}
