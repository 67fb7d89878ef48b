import { screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { POSITIONS } from "../../dev/world";
import { addContact, openApp, openTab, tap, textOf } from "../support/user";

const callButtons = () =>
  screen
    .getAllByRole("button", { name: /^Call emergency/ })
    .map((each) => each.props.accessibilityLabel.replace("Call emergency number ", ""));

async function openEmergency(conditions) {
  const phone = await openApp(conditions);
  await tap("Emergency");
  return phone;
}

test.each(["Today", "Timeline", "Hydration", "Diary", "Settings"])(
  "a call is two taps from %s",
  async (tab) => {
    const phone = await openApp();
    await openTab(tab);
    await tap("Emergency");
    await tap(/^Call emergency number/);
    expect(phone.openUrl).toHaveBeenCalledWith("tel:911");
  },
);

test("a phone from the UK that GPS places in Bangkok offers 1669 first", async () => {
  await openEmergency({ region: "GB", position: POSITIONS.bangkok });
  expect(callButtons()).toEqual(["1669, Thailand"]);
});

test("a saved city abroad, with no GPS, gives two buttons named by country", async () => {
  await openEmergency({ region: "GB", city: "Bangkok" });
  expect(callButtons()).toEqual(["999, United Kingdom", "1669, Thailand"]);
});

test("the call button doesn't wait for a location that never answers", async () => {
  const phone = await openApp();
  phone.world.location = "hang";
  await tap("Emergency");
  expect(callButtons()).toEqual(["911, United States"]);
});

test("if the dialler can't open, the number is there to read", async () => {
  const phone = await openEmergency();
  phone.openUrl.mockRejectedValue(new Error("No dialler"));
  await tap(/^Call emergency number/);
  expect(screen.getByText(/Dial 911 on any phone/)).toBeVisible();
});

test("it gives the place and an exact position to read out", async () => {
  await openEmergency();
  expect(textOf("where-you-are")).toContain("Phoenix, Arizona, United States 33.44838, -112.07404");
});

test("the exact position is never stored", async () => {
  const phone = await openEmergency();
  expect([...phone.stored.values()].join()).not.toContain("33.448");
});

test("a saved city is never passed off as the position", async () => {
  await openEmergency({ city: "Bangkok" });
  expect(textOf("where-you-are")).not.toContain("Bangkok");
});

describe("a contact", () => {
  async function withContact() {
    const phone = await openApp();
    await addContact("Site office", "+1 (602) 555-0100");
    await tap("Emergency");
    return phone;
  }

  test("is dialled with digits and a plus only", async () => {
    const phone = await withContact();
    await tap("Call Site office");
    expect(phone.openUrl).toHaveBeenCalledWith("tel:+16025550100");
  });

  test("can be sent a ready-written text with the position", async () => {
    const phone = await withContact();
    await tap("Text Site office");
    const [address, body] = phone.openUrl.mock.lastCall[0].split(
      Platform.OS === "ios" ? "&body=" : "?body=",
    );
    expect(address).toBe("sms:+16025550100");
    expect(body).toContain(encodeURIComponent("33.44838, -112.07404"));
  });
});
