import { createStackNavigator } from "@react-navigation/stack";
import { useNavigation } from "@react-navigation/native";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { useDiscardGuard } from "./useDiscardGuard";

import { Button, Screen } from "@/components/ui";
import { renderScreen } from "@/test/render";

// Screen transitions then advance only while a test waits.
jest.useFakeTimers();

const Stack = createStackNavigator();

function OriginScreen() {
  const navigation = useNavigation();
  return <Button label="Open" onPress={() => navigation.navigate("Form" as never)} />;
}

function EditedFormScreen() {
  const navigation = useNavigation();
  const allowLeaving = useDiscardGuard(true);
  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }
  return (
    <Screen>
      <Button label="Save" onPress={saveForm} />
    </Screen>
  );
}

function FormStack() {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: "none" }}>
      <Stack.Screen name="Home" component={OriginScreen} />
      <Stack.Screen name="Form" component={EditedFormScreen} />
    </Stack.Navigator>
  );
}

async function pressButtons(...names: string[]) {
  await renderScreen(FormStack);
  for (const name of names) {
    fireEvent.press(await screen.findByRole("button", { name }));
    await act(async () => {});
  }
}

test("the form stays open when the user keeps editing", async () => {
  await pressButtons("Open", "Retour", "Continuer la saisie");

  await waitFor(() => expect(screen.queryByText("Abandonner")).toBeNull());
  expect(screen.getByText("Save")).toBeOnTheScreen();
});

test("the form closes when the user discards the changes", async () => {
  await pressButtons("Open", "Retour", "Abandonner");

  expect(await screen.findByRole("button", { name: "Open" })).toBeOnTheScreen();
});

test("a saved form closes with no question", async () => {
  await pressButtons("Open", "Save");

  expect(await screen.findByRole("button", { name: "Open" })).toBeOnTheScreen();
});
