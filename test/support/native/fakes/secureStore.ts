export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 1;

/** `items` maps keys to `{ value, options }`. While `locked`, every call throws. */
export const keychain = { items: new Map(), locked: false };
beforeEach(() => void Object.assign(keychain, { items: new Map(), locked: false }));

function itemsFor(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (keychain.locked) throw new Error('User interaction is not allowed.');
  return keychain.items;
}

export const getItemAsync = async (key) => itemsFor(key).get(key)?.value ?? null;
export const deleteItemAsync = async (key) => void itemsFor(key).delete(key);

export async function setItemAsync(key, value, options = {}) {
  if (typeof value !== 'string') throw new Error('Invalid value provided to SecureStore.');
  itemsFor(key).set(key, { value, options });
}
