export function createFakeAppState() {
  const listeners = new Set<(isActive: boolean) => void>();
  let isActive = true;
  return {
    isActive: () => isActive,
    addChangeListener(listener: (isActive: boolean) => void) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setIsActive(nextIsActive: boolean) {
      isActive = nextIsActive;
      listeners.forEach(listener => listener(isActive));
    },
  };
}
