import { at } from "../../../tests/support/builders";
import { HOUR } from "../time/durations";
import { fitPlan } from "./fit-plan";

const NOW = at("10:00");
const inHours = (hours, kind = "water") => ({
  id: `${kind}${hours}`,
  kind,
  at: NOW + hours * HOUR,
});

function fit(wanted, access) {
  return fitPlan(wanted, { allowed: true, blockedKinds: [], exactAlarms: true, ...access }, NOW);
}

const SIXTY_REMINDERS = Array.from({ length: 60 }, (_, index) => inHours(index + 1));

test("at most 48 are pending", () => {
  expect(fit(SIXTY_REMINDERS)).toHaveLength(48);
});

test("water reminders give way to a later warning", () => {
  expect(fit([...SIXTY_REMINDERS, inHours(70, "heat")]).at(-1).kind).toBe("heat");
});

test("nothing is planned without permission", () => {
  expect(fit([inHours(1)], { allowed: false })).toEqual([]);
});

test("a blocked channel takes out only its own kind", () => {
  expect(fit([inHours(1), inHours(1, "heat")], { blockedKinds: ["water"] })).toMatchObject([
    { kind: "heat" },
  ]);
});

test("one that may still be on its way, late, stays in the plan", () => {
  expect(fit([inHours(-2), inHours(-0.5)])).toMatchObject([inHours(-0.5)]);
});
