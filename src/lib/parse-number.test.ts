import { parseNumber } from "./parse-number";

test.each([
  ["93,5", 93.5],
  ["93.5", 93.5],
  [" 70 ", 70],
  ["70.", 70],
  [",5", 0.5],
  ["0.500", 0.5],
  ["-3", -3],
  ["1,000", 1000],
  ["1.000", 1000],
  ["1 000", 1000],
  ["1\u202f000", 1000],
  ["1,250.5", 1250.5],
  ["1.250,5", 1250.5],
  ["٣٤٫٥", 34.5],
  ["۲۵۰", 250],
  ["२५०", 250],
  ["２５０", 250],
])("%j is %d", (text, number) => {
  expect(parseNumber(text)).toBe(number);
});

test.each(["", " ", "abc", "12abc", "1e3", "0x10", "1.2.3", "1,00,0", "3 4", "-", ".", "Infinity"])(
  "%j is unreadable",
  (text) => {
    expect(parseNumber(text)).toBeNull();
  },
);
