import { contactForm, ownNumberForm } from "./phone-forms";

const contactPhone = (phone) => contactForm.safeParse({ label: "Office", phone }).data?.phone;

test.each([
  ["(602) 555-0100", "602 555 0100"],
  ["\u202a+1 602‑555‑0100\u202c", "+1 602 555 0100"],
  ["+44 (0)20 7946 0000", "+44 20 7946 0000"],
  ["٩٩٨", "998"],
])("%j is tidied to %j", (pasted, tidy) => {
  expect(contactPhone(pasted)).toBe(tidy);
});

test.each(["", "12", "call me", "555+0100", "*21*555#", "1".repeat(21)])(
  "%j is no contact's number",
  (phone) => {
    expect(contactPhone(phone)).toBeUndefined();
  },
);

test("an emergency number may have two digits", () => {
  expect(ownNumberForm.parse({ ownNumber: "15" })).toEqual({ ownNumber: "15" });
});

test("an empty emergency number means automatic", () => {
  expect(ownNumberForm.parse({ ownNumber: " " })).toEqual({ ownNumber: null });
});
