const MAX_BYTES = 2048;
const items = new Map();

function checked(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key provided to SecureStore: ${key}`);
  return key;
}

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

export const getItemAsync = async (key) => items.get(checked(key)) ?? null;
export const deleteItemAsync = async (key) => void items.delete(checked(key));

export async function setItemAsync(key, value) {
  if (new Blob([value]).size > MAX_BYTES) throw new Error('The keychain may refuse this much.');
  items.set(checked(key), value);
}
