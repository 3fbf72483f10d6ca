import { act, fireEvent, screen } from "@testing-library/react-native";

/** Waits for the element, presses it, and flushes the promises that its handler starts. */
async function pressByRole(role: "button" | "checkbox", name: string | RegExp): Promise<void> {
  const element = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(element));
}

export function pressButton(name: string | RegExp): Promise<void> {
  return pressByRole("button", name);
}

export function toggleCheckbox(name: string | RegExp): Promise<void> {
  return pressByRole("checkbox", name);
}
