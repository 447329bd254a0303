import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { useLayoutEffect, useState } from "react";
import { Platform } from "react-native";
import { BottomSheet } from "../../src/components/ui/BottomSheet";
import { SelectField } from "../../src/components/ui/SelectField";
import { renderComponent } from "../components/render-component";

/** Sends the native view's event, so that the library's own handler runs. */
function selectNativeItem(index, value) {
  const [handlerName, nativeEvent] = Platform.select({
    android: ["onSelect", { position: index }],
    ios: ["onChange", { newIndex: index, newValue: value }],
  });
  const [nativeView] = screen.UNSAFE_getByType(Picker).findAll(({ props }) => props.items);
  act(() => nativeView.props[handlerName]({ nativeEvent }));
}

// After each commit, the library moves the native view back to `selectedValue` if the two differ.
it("never commits a stale selection to a picker inside a sheet", async () => {
  const committedValues = [];
  await renderComponent(function DistrictSheet() {
    const [value, setValue] = useState("");
    useLayoutEffect(() => {
      if (value) committedValues.push(screen.UNSAFE_getByType(Picker).props.selectedValue);
    }, [value]);
    return (
      <BottomSheet isOpen title="Filters" onClose={() => {}}>
        <SelectField
          label="District"
          options={["Harbour", "Old Town"]}
          value={value}
          onChange={setValue}
        />
      </BottomSheet>
    );
  });
  if (Platform.OS === "ios") fireEvent.press(screen.getByRole("button", { name: "District" }));

  selectNativeItem(2, "Old Town");
  selectNativeItem(1, "Harbour");

  expect(committedValues).toEqual(["Old Town", "Harbour"]);
});
