import * as fc from "fast-check";

fc.configureGlobal({ seed: 20270702 });

// A warning fails its test, so that none goes unread.
beforeEach(() => {
  jest.spyOn(console, "error");
  jest.spyOn(console, "warn");
});

afterEach(() => {
  const complaints = [...console.error.mock.calls, ...console.warn.mock.calls];
  console.error.mockRestore();
  console.warn.mockRestore();
  setTimeZone("America/Phoenix");
  expect(complaints).toEqual([]);
});
