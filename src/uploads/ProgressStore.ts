/** A source for `useSyncExternalStore`. Redux would write every progress event to disk. */
export class ProgressStore {
  private fraction = 0;
  private readonly listeners = new Set<() => void>();

  readonly getFraction = (): number => this.fraction;

  readonly setFraction = (fraction: number): void => {
    this.fraction = fraction;
    this.listeners.forEach(listener => listener());
  };

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
