export function createObservableValue<Value>(initialValue: Value) {
  const listeners = new Set<(value: Value) => void>();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue: Value): void {
      value = nextValue;
      for (const listener of listeners) listener(value);
    },
    subscribe(listener: (value: Value) => void): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
