import { isHiddenFromAccessibility, screen } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";
import { addContact, openApp, openTab, tap } from "../support/user";

const ROUTES = [
  ["Today"],
  ["Today", "Enter a reading"],
  ["Today", "Emergency"],
  ["Today", /^Work and rest/],
  ["Today", /^How do you feel/],
  ["Timeline"],
  ["Hydration"],
  ["Hydration", "Custom amount"],
  ["Hydration", /^Today, 250/],
  ["Diary"],
  ["Diary", "Export PDF"],
  ["Settings"],
  ["Settings", /^Profile/],
  ["Settings", /^Your cup/],
  ["Settings", /^Location/],
  ["Settings", /^Reminders/],
  ["Settings", /^Number to call/],
  ["Settings", "Add a contact"],
];

const CONTROL_ROLES = /^(button|tab|radio|checkbox|switch)$/;

function shownElements(matches) {
  return screen.root.findAll(
    (node) => typeof node.type === "string" && matches(node) && !isHiddenFromAccessibility(node),
  );
}

test("a field's error is spoken", async () => {
  await openApp();
  await openTab("Hydration");
  await tap("Custom amount");
  await tap("Save");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter 50–2000 ml");
});

test.each(ROUTES.map((route) => [route]))(
  "at %p every control has a role and a name",
  async ([tab, opener]) => {
    await openApp();
    await tap("Add 250 ml");
    await addContact("Office", "602 555 0100");
    await openTab(tab);
    if (opener) await tap(opener);

    const controls = shownElements((node) => node.props.onClick || /Switch$/.test(node.type));
    expect(screen.getAllByRole(CONTROL_ROLES, { name: /\w/ })).toHaveLength(controls.length);
  },
);
