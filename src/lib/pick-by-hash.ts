const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** Returns the same element of `options` for the same `key`, using the key's FNV-1a hash. */
export function pickByHash<Option>(options: readonly Option[], key: string): Option {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < key.length; index += 1) {
    hash = Math.imul(hash ^ key.charCodeAt(index), FNV_PRIME);
  }
  // The low bits of FNV-1a are poorly distributed.
  const option = options[(hash >>> 18) % options.length];
  if (option === undefined) throw new RangeError('options must not be empty');
  return option;
}
