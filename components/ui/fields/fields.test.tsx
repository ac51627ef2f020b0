import { zodResolver } from "@hookform/resolvers/zod";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { Button, DateField, MoneyField, SelectField } from "..";

import { listCountryOptions } from "@/locales/countries";
import { buildMoneySchema } from "@/locales/validation";
import { renderComponent } from "@/test/render";

const schema = z.object({
  price: buildMoneySchema(100, 1_000_000),
  date: z.string().nullable(),
  country: z.string(),
});

function SampleForm({ onSubmit }: { onSubmit: (values: object) => void }) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { price: 3000, date: null, country: "FR" },
  });
  return (
    <>
      <MoneyField control={control} name="price" label="Prix" />
      <DateField control={control} name="date" label="Date" />
      <SelectField
        control={control}
        name="country"
        label="Pays"
        options={listCountryOptions("fr").slice(0, 12)}
      />
      <Button label="Suggest" onPress={() => setValue("price", 4550)} />
      <Button label="Submit" onPress={handleSubmit((values) => onSubmit(values))} />
    </>
  );
}

async function renderForm() {
  const onSubmit = jest.fn();
  const { device } = await renderComponent(<SampleForm onSubmit={onSubmit} />);
  async function submitForm() {
    fireEvent.press(screen.getByRole("button", { name: "Submit" }));
    await waitFor(() => expect(onSubmit).toHaveBeenCalled());
    return onSubmit.mock.lastCall[0];
  }
  return { device, submitForm };
}

test("a typed amount is submitted in cents", async () => {
  const { submitForm } = await renderForm();

  fireEvent.changeText(screen.getByLabelText("Prix"), "19,9");

  expect(await submitForm()).toMatchObject({ price: 1990 });
});

test("an amount that the form sets replaces the typed text", async () => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText("Prix"), "12,");

  fireEvent.press(screen.getByRole("button", { name: "Suggest" }));

  expect(await screen.findByDisplayValue("45,50")).toBeOnTheScreen();
});

test.each([
  ["", /Ce champ est requis/],
  ["1,2,3", /Saisissez un montant/],
  ["0,50", /1\s€ minimum/],
  ["10001", /10\s000\s€ maximum/],
])("the amount %j is refused with its reason", async (text, expectedMessage) => {
  await renderForm();
  fireEvent.changeText(screen.getByLabelText("Prix"), text);

  fireEvent.press(screen.getByRole("button", { name: "Submit" }));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test("a field's error is announced with the field's label", async () => {
  const { device } = await renderForm();
  fireEvent.changeText(screen.getByLabelText("Prix"), "");

  fireEvent.press(screen.getByRole("button", { name: "Submit" }));

  await waitFor(() =>
    expect(device.accessibility.announceMessage).toHaveBeenCalledWith(
      "Prix · Ce champ est requis.",
    ),
  );
});

test("a date picked just after midnight keeps its local day", async () => {
  const { device, submitForm } = await renderForm();
  fireEvent.press(screen.getByRole("button", { name: "Date" }));

  await act(async () =>
    device.datePicker.open.mock.lastCall[0].onChange(new Date(2026, 2, 1, 0, 5)),
  );

  expect(await submitForm()).toMatchObject({ date: "2026-03-01" });
});

test("an option is found without its accents", async () => {
  const { submitForm } = await renderForm();
  fireEvent.press(screen.getByRole("button", { name: "Pays · France" }));

  fireEvent.changeText(await screen.findByLabelText("Rechercher"), "algerie");
  fireEvent.press(screen.getByRole("radio"));

  expect(await submitForm()).toMatchObject({ country: "DZ" });
});
