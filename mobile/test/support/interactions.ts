import { fireEvent, screen } from "@testing-library/react-native";
import { applyChange } from "./render-app";

export function getButton(name: string | RegExp) {
  return screen.getByRole("button", { name });
}

export function pressButton(name: string | RegExp) {
  return applyChange(() => fireEvent.press(getButton(name)));
}

export function enterText(label: string, text: string) {
  return applyChange(() => fireEvent.changeText(screen.getByLabelText(label), text));
}
