import { signatureOf } from "./notification";
import { reconcile } from "./reconcile";

const NOW = 1000;
const coming = { id: "coming", at: NOW + 1, title: "Water", body: "500 ml to go" };
const overdue = { ...coming, id: "overdue", at: NOW - 1 };

async function callsFor(pending, plan) {
  const calls = [];
  const phone = {
    pending: async () => pending.map((each) => ({ id: each.id, signature: signatureOf(each) })),
    cancel: async (ids) => calls.push(`cancel ${ids}`),
    schedule: async ({ id }) => calls.push(`schedule ${id}`),
    show: async ({ id }) => calls.push(`show ${id}`),
  };
  await reconcile(phone, plan, () => NOW);
  return calls;
}

test("what already matches is left alone", async () => {
  expect(await callsFor([overdue, coming], [overdue, coming])).toEqual([]);
});

test("what is no longer planned is cancelled", async () => {
  expect(await callsFor([coming], [])).toEqual(["cancel coming"]);
});

test("changed words replace the pending one", async () => {
  expect(await callsFor([coming], [{ ...coming, body: "250 ml to go" }])).toEqual([
    "schedule coming",
  ]);
});

test("a past time is never scheduled", async () => {
  expect(await callsFor([], [overdue])).toEqual([]);
});

test("a late one whose words changed is shown, not lost", async () => {
  expect(await callsFor([overdue], [{ ...overdue, body: "900 ml to go" }])).toEqual([
    "cancel overdue",
    "show overdue",
  ]);
});
