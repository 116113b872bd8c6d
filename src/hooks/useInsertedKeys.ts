import { useState } from 'react';
import { findInsertedKeys } from '@/utils/findInsertedKeys';

/** Returns the keys that the latest change of `keys` inserted, for `EnteringItem`. */
export function useInsertedKeys(keys: readonly string[]): Set<string> {
  const [state, setState] = useState({ keys, insertedKeys: new Set<string>() });
  if (keys.length !== state.keys.length || keys.some((key, index) => key !== state.keys[index])) {
    setState({ keys, insertedKeys: new Set(findInsertedKeys(state.keys, keys)) });
  }
  return state.insertedKeys;
}
