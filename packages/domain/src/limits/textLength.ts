const SURROGATE_PAIR = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;
const NON_ASCII_CHARACTER = /[\u0080-\u{10FFFF}]/gu;

/** Counts Unicode code points, as the server does. `String.length` counts most emoji twice. */
export function countCharacters(text: string): number {
  return text.length - (text.match(SURROGATE_PAIR)?.length ?? 0);
}

export function countUtf8Bytes(text: string): number {
  let byteCount = text.length;
  for (const character of text.match(NON_ASCII_CHARACTER) ?? []) {
    // Add the bytes beyond the character's UTF-16 length: 2 - 1 below U+0800, otherwise 3 - 1 or 4 - 2.
    byteCount += character < "\u0800" ? 1 : 2;
  }
  return byteCount;
}
