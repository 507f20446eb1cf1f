/** A cache for text derived from one record. Per call it is far cheaper than `weakMapMemoize`. */
export function memoizeByIdentity<Key extends object>(
  computeText: (key: Key) => string,
): (key: Key) => string {
  const texts = new WeakMap<Key, string>();
  return (key) => {
    let text = texts.get(key);
    if (text === undefined) {
      text = computeText(key);
      texts.set(key, text);
    }
    return text;
  };
}
