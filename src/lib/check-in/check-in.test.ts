import { triage } from "./check-in";

test.each(["confusion", "collapse", "hotSkin", "fever", "vomiting"])(
  "%s means calling, even when feeling better",
  (sign) => {
    expect(triage({ symptoms: [sign], trend: "better" })).toBe("call");
  },
);

test.each(["same", "worse"])("feeling %s at a recheck means calling", (trend) => {
  expect(triage({ symptoms: [], trend })).toBe("call");
});

test("other signs of exhaustion mean cooling down", () => {
  expect(triage({ symptoms: ["headache", "nausea"], trend: null })).toBe("cool");
});

test("no signs is fine", () => {
  expect(triage({ symptoms: [], trend: null })).toBe("fine");
});
