const KEY_IDS = {
  '+': 'add',
  '-': 'sub',
  '*': 'mul',
  '/': 'div',
  '=': 'eq',
  '.': 'dot',
  C: 'clear',
  BACK: 'back',
  SIGN: 'sign',
};

/** The test IDs of the keys in a script such as `100 * P1 =`, where P1 is programmable key 1. */
export function keyTestIds(script) {
  return script
    .split(' ')
    .flatMap((word) => (/^[\d.]*$/.test(word) ? [...word] : [word]))
    .map((key) => {
      if (/^P[1-8]$/.test(key)) return `prog-${Number(key[1]) - 1}`;
      if (/^\d$/.test(key)) return `key-d${key}`;
      if (key in KEY_IDS) return `key-${KEY_IDS[key]}`;
      throw new Error(`No key is called ${key}`);
    });
}
