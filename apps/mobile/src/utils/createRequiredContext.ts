import { createContext, useContext, type Context } from 'react';

/** Returns a context without a default value, and a hook that throws outside its provider. */
export function createRequiredContext<TValue>(
  name: string,
): [Context<TValue | null>, () => TValue] {
  const context = createContext<TValue | null>(null);

  function useRequiredValue(): TValue {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} has no provider above this component`);
    }
    return value;
  }

  return [context, useRequiredValue];
}
