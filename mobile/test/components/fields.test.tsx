import { zodResolver } from "@hookform/resolvers/zod";
import { Picker } from "@react-native-picker/picker";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { useForm } from "react-hook-form";
import * as z from "zod";
import { Button } from "../../src/components/ui/Button";
import { FormSelectField } from "../../src/components/ui/FormSelectField";
import { FormTextField } from "../../src/components/ui/FormTextField";
import { SearchField } from "../../src/components/ui/SearchField";
import { SelectField } from "../../src/components/ui/SelectField";
import { TextField } from "../../src/components/ui/TextField";
import { renderComponent } from "./render-component";

it("shows errors after the first submit and submits the corrected values", async () => {
  const schema = z.object({
    name: z.string().min(1, "Enter a name."),
    district: z.string().min(1, "Choose a district."),
  });
  const onSubmit = jest.fn();
  await renderComponent(function StoreForm() {
    const { control, handleSubmit } = useForm({
      resolver: zodResolver(schema),
      defaultValues: { name: "", district: "" },
    });
    return (
      <>
        <FormTextField
          control={control}
          name="name"
          label="Name"
          hint="As on the sign"
          formatCounter={(name) => `${name.length} of 50`}
        />
        <FormSelectField control={control} name="district" label="District" options={["Harbour"]} />
        <Button label="Save" onPress={handleSubmit((values) => onSubmit(values))} />
      </>
    );
  });
  expect(screen.getByText("As on the sign")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  expect(await screen.findByText("Enter a name.")).toBeOnTheScreen();
  expect(screen.getByText("Choose a district.")).toBeOnTheScreen();
  expect(screen.queryByText("As on the sign")).toBeNull();

  fireEvent.changeText(screen.getByLabelText("Name"), "Fresh Mart");
  fireEvent.press(screen.getByRole("button", { name: "District" }));
  fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "Harbour");
  fireEvent.press(screen.getByRole("button", { name: "Done" }));
  await waitFor(() => expect(screen.queryAllByRole("alert")).toHaveLength(0));
  expect(screen.getByText("10 of 50")).toBeOnTheScreen();

  fireEvent.press(screen.getByRole("button", { name: "Save" }));
  await waitFor(() =>
    expect(onSubmit).toHaveBeenCalledWith({ name: "Fresh Mart", district: "Harbour" }),
  );
});

it.each([
  ["Harbour", ["Harbour"]],
  ["Old Docks", ["Old Docks", "Harbour"]],
  ["", ["Choose", "Harbour"]],
])(
  "keeps the value %j in the picker after another is chosen",
  async (initialValue, expectedLabels) => {
    await renderComponent(function DistrictField() {
      const [value, setValue] = useState(initialValue);
      return (
        <SelectField label="District" options={["Harbour"]} value={value} onChange={setValue} />
      );
    });
    const field = screen.getByRole("button", { name: "District" });
    expect(field).toHaveAccessibilityValue({ text: expectedLabels[0] });

    fireEvent.press(field);
    fireEvent(screen.UNSAFE_getByType(Picker), "valueChange", "Harbour");

    const items = screen.UNSAFE_getByType(Picker).props.children;
    expect(items.map((item) => item.props.label)).toEqual(expectedLabels);
  },
);

it("masks a password until it is revealed", async () => {
  await renderComponent(() => (
    <TextField isPassword label="Password" value="secret" onChangeText={() => {}} />
  ));
  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", true);

  fireEvent.press(screen.getByRole("button", { name: "Show password" }));

  expect(screen.getByLabelText("Password")).toHaveProp("secureTextEntry", false);
});

it("clears a search field and then hides its clear button", async () => {
  await renderComponent(function StoreSearch() {
    const [query, setQuery] = useState("");
    return <SearchField label="Search" placeholder="Name" value={query} onChangeText={setQuery} />;
  });

  fireEvent.changeText(screen.getByLabelText("Search"), "tea");
  fireEvent.press(screen.getByRole("button", { name: "Clear search" }));

  expect(screen.getByLabelText("Search")).toHaveDisplayValue("");
  expect(screen.queryByRole("button", { name: "Clear search" })).toBeNull();
});
