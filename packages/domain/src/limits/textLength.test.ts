import * as fc from "fast-check";
import { expect, it } from "vitest";

import { countCharacters, countUtf8Bytes } from "./textLength";

const anyText = fc.string({ unit: "binary" });

it("counts code points", () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(countCharacters(text)).toBe([...text].length);
    }),
  );
});

it("counts the bytes that UTF-8 encoding produces", () => {
  fc.assert(
    fc.property(anyText, (text) => {
      expect(countUtf8Bytes(text)).toBe(new TextEncoder().encode(text).length);
    }),
  );
});
