import { ambulanceNumber } from "./ambulance-number";

test.each([
  ["US", "911"],
  ["GB", "999"],
  ["th", "1669"],
  ["AU", "000"],
  ["AE", "998"],
  ["TM", "03"],
  ["ZA", "10177"],
])("an ambulance in %s is %s", (country, number) => {
  expect(ambulanceNumber(country)).toBe(number);
});

test.each([null, "", "ZZ"])("the unknown country %j gets 112", (country) => {
  expect(ambulanceNumber(country)).toBe("112");
});
