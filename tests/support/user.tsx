import { act, fireEvent, render, screen } from "@testing-library/react-native";
// From src/, like the swipeable row that it drives (see jest.config.js).
import { fireGestureHandler } from "react-native-gesture-handler/src/jestUtils";
import { App } from "@/App";
import { TypedTimePicker } from "../../dev/stand-ins/TypedTimePicker";
import { at } from "./builders";
import { newPhone, onboard, startProcess } from "./test-phone";

/** Lets time pass with the app open. By default, just enough for the screen to catch up. */
export async function wait(milliseconds = 0) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
  // A render starts a query, whose answer is rendered, and may start another.
  for (let round = 0; round < 3; round++) await act(() => jest.advanceTimersByTimeAsync(5));
}

export async function launch(phone) {
  render(<App services={startProcess(phone, TypedTimePicker)} />);
  await wait();
  return phone;
}

/** Opens the app for a 70 kg adult in Phoenix, who has been through onboarding. */
export async function openApp({ profile, city, ...conditions } = {}) {
  const phone = newPhone(conditions);
  await onboard(phone, { profile, city });
  return launch(phone);
}

export function closeApp() {
  screen.unmount();
}

export function setClock(time, date) {
  jest.setSystemTime(at(time, date));
}

export function relaunch(phone) {
  closeApp();
  return launch(phone);
}

/** Leaves the app and comes back to it. */
export async function resume(phone) {
  for (const isActive of [false, true]) {
    act(() => phone.activeListeners.forEach((listener) => listener(isActive)));
  }
  await wait();
}

export async function press(element) {
  fireEvent.press(element);
  await wait();
}

export const button = (name) => screen.getByRole("button", { name });
export const tap = (name) => press(button(name));
export const choose = (name) => press(screen.getByRole("radio", { name }));
export const tick = (name) => press(screen.getByRole("checkbox", { name }));
export const openTab = (name) => press(screen.getByTestId(`tab-${name.toLowerCase()}`));

export async function type(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

export async function turn(label, isOn) {
  fireEvent(screen.getByRole("switch", { name: label }), "valueChange", isOn);
  await wait();
}

export async function pickTime(label, time) {
  await tap(new RegExp(`^${label},`));
  await type(`${label} (HH:MM)`, time);
}

export async function swipeLeft(element) {
  fireEvent(element, "layout", { nativeEvent: { layout: { width: 350 } } });
  let detector = element;
  while (detector.props.gesture?.handlerName !== "PanGestureHandler") detector = detector.parent;
  act(() =>
    fireGestureHandler(
      detector.props.gesture,
      [0, -20, -200].map((translationX) => ({ translationX })),
    ),
  );
  await wait(2000);
}

export async function pullToRefresh() {
  act(() => screen.getByTestId("today-scroll").props.refreshControl.props.onRefresh());
  await wait();
}

export async function enterReading({ temperature, humidity, uv = "", where }) {
  await tap("Enter a reading");
  if (where) await choose(where);
  await type(/^Air temperature/, temperature);
  await type("Humidity (%)", humidity);
  await type("UV index", uv);
  await tap("Save");
}

export async function openSetting(name, conditions) {
  const phone = await openApp(conditions);
  await openTab("Settings");
  await tap(new RegExp(`^${name}`));
  return phone;
}

export async function changeCity(name) {
  await openTab("Settings");
  await tap(/^Location/);
  await type("Search for a city", name);
  await press(screen.getAllByRole("button", { name: new RegExp(`^${name},`) })[0]);
  await openTab("Today");
}

export async function addContact(name, number) {
  await openTab("Settings");
  await tap("Add a contact");
  await type("Name", name);
  await type("Phone number", number);
  await tap("Save");
}

export async function exportReport() {
  await openTab("Diary");
  await tap("Export PDF");
  await tap("Create PDF");
}

/** All the text inside an element, with a space between its pieces. */
export function textOf(testID) {
  const pieces = (node) => (typeof node === "string" ? [node] : node.children.flatMap(pieces));
  return pieces(screen.getByTestId(testID)).join(" ");
}
