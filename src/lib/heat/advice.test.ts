import { air } from "../../../tests/support/builders";
import { indoorCautions, outdoorCautions } from "./advice";

test("mild air and weak sun need no caution", () => {
  expect(outdoorCautions(air(34.9, 40, 2.9))).toEqual([]);
});

test.each([
  [air(20, 40, 3), "sunscreen"],
  [air(20, 40, 8), "keep to the shade"],
  [air(35, 5, 0), "air is hot"],
])("%j gets a caution with “%s”", (conditions, words) => {
  expect(outdoorCautions(conditions).at(-1)).toContain(words);
});

test.each([
  [30, "A fan helps"],
  [35, "may not be enough"],
  [40, "Don't use a fan"],
])("a room at %d °C is told “%s”", (tempC, words) => {
  expect(indoorCautions(tempC, "metric").at(-1)).toContain(words);
});
