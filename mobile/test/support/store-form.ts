import { fireEvent, screen } from "@testing-library/react-native";
import { SelectField } from "../../src/components/ui/SelectField";
import { createPickedPhoto, setPickedPhotos } from "./fake-photos";
import { enterText, pressButton } from "./interactions";
import { applyChange } from "./render-app";

function selectOption(label: string, value: string) {
  const field = screen.UNSAFE_getAllByType(SelectField).find(({ props }) => props.label === label);
  return applyChange(() => fireEvent(field, "change", value));
}

export async function fillStoreForm(name = "Jade Flowers") {
  await enterText("Store name", name);
  await selectOption("Category", "Grocery");
  await selectOption("District", "Old Town");
  await enterText("Address", "4 Mill Lane");
  await enterText("Contact phone", "139 0000-0777");
  await enterText("Contact name", "Zhou Min");
}

export async function addPhotos(photoCount: number, sourceName = /Choose from library/) {
  setPickedPhotos(Array.from({ length: photoCount }, () => createPickedPhoto()));
  await pressButton("Add photo");
  await pressButton(sourceName);
}
