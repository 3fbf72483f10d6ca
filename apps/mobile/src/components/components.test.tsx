import { describe, expect, it, jest } from "@jest/globals";
import {
  createNavigationContainerRef,
  NavigationContainer,
  useNavigation,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, fireEvent, render, screen, within } from "@testing-library/react-native";
import { AccessibilityInfo, KeyboardAvoidingView, Modal } from "react-native";

import {
  Avatar,
  Button,
  ConfirmDialog,
  Dialog,
  Stepper,
  showToast,
  Text,
  TextField,
  useDiscardGuard,
} from ".";
import { ToastHost } from "./Toast";

describe("Button", () => {
  it("ignores presses while it is busy", () => {
    const onPress = jest.fn();
    render(<Button label="Save" isBusy onPress={onPress} />);

    fireEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(onPress).not.toHaveBeenCalled();
  });
});

describe("TextField", () => {
  it("announces its error to screen readers", () => {
    render(<TextField label="Name" error="Enter a name." />);

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Enter a name.");
  });
});

describe("Stepper", () => {
  it("clamps a step to max", () => {
    const onChange = jest.fn();
    render(<Stepper label="Wind" value={8} step={5} max={10} onChange={onChange} />);

    fireEvent.press(screen.getByRole("button", { name: "Increase Wind" }));

    expect(onChange).toHaveBeenCalledWith(10);
  });
});

describe("Avatar", () => {
  it.each([
    ["  maya  van kerk ", "MV"],
    ["élise", "É"],
    ["🌊 Kai", "🌊K"],
  ])("shows the initials of %j", (name, expected) => {
    render(<Avatar name={name} />);

    expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
  });
});

function MenuWithConfirmation({ isConfirming }: { isConfirming: boolean }) {
  return (
    <Dialog isOpen title="Options" onClose={jest.fn()}>
      <ConfirmDialog
        isOpen={isConfirming}
        title="Delete it?"
        message="This is permanent."
        confirmLabel="Delete"
        onConfirm={jest.fn()}
        onClose={jest.fn()}
      />
    </Dialog>
  );
}

describe("ConfirmDialog inside a Dialog", () => {
  it("makes the enclosing card transparent", () => {
    render(<MenuWithConfirmation isConfirming />);

    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.style.opacity).toBe(0);
  });

  it("shows the enclosing card again when it closes", () => {
    render(<MenuWithConfirmation isConfirming />);

    screen.rerender(<MenuWithConfirmation isConfirming={false} />);

    expect(screen.getByText("Options")).toBeVisible();
  });
});

function DialogWithToastHost({ isOpen }: { isOpen: boolean }) {
  return (
    <>
      <Dialog isOpen={isOpen} title="Rename" onClose={jest.fn()}>
        <Text>Name</Text>
      </Dialog>
      <ToastHost />
    </>
  );
}

describe("showToast", () => {
  it("shows the toast inside the Modal of an open dialog", () => {
    render(<DialogWithToastHost isOpen />);

    act(() => showToast("Not saved", { kind: "error" }));

    expect(within(screen.UNSAFE_getByType(Modal)).getByText("Not saved")).toBeOnTheScreen();
  });

  it("keeps the toast after its dialog closes", () => {
    render(<DialogWithToastHost isOpen />);
    act(() => showToast("Renamed"));

    screen.rerender(<DialogWithToastHost isOpen={false} />);

    expect(screen.getByText("Renamed")).toBeOnTheScreen();
  });

  it("hides the toast after 3 seconds", () => {
    jest.useFakeTimers();
    render(<ToastHost />);
    act(() => showToast("Saved"));
    expect(screen.getByText("Saved")).toBeOnTheScreen();

    act(() => jest.advanceTimersByTime(3000));

    expect(screen.queryByText("Saved")).toBeNull();
    jest.useRealTimers();
  });
});

const Stack = createNativeStackNavigator();

function ListScreen() {
  return <Text>List</Text>;
}

function FormScreen() {
  const navigation = useNavigation();
  const { discardDialog, allowLeaving } = useDiscardGuard(true);
  function saveForm() {
    allowLeaving();
    navigation.goBack();
  }
  return (
    <>
      <Button label="Save" onPress={saveForm} />
      {discardDialog}
    </>
  );
}

describe("useDiscardGuard", () => {
  function renderForm() {
    const navigation = createNavigationContainerRef();
    render(
      <NavigationContainer
        ref={navigation}
        initialState={{ routes: [{ name: "List" }, { name: "Form" }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="List" component={ListScreen} />
          <Stack.Screen name="Form" component={FormScreen} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    return navigation;
  }

  it.each([
    ["Keep editing", "Form"],
    ["Discard", "List"],
  ])("after %s is on the %s screen", (buttonName, expectedRoute) => {
    const navigation = renderForm();
    act(() => navigation.goBack());

    fireEvent.press(screen.getByRole("button", { name: buttonName }));

    expect(navigation.getCurrentRoute()?.name).toBe(expectedRoute);
  });

  it("leaves without a question after allowLeaving", () => {
    const navigation = renderForm();

    fireEvent.press(screen.getByRole("button", { name: "Save" }));

    expect(navigation.getCurrentRoute()?.name).toBe("List");
  });
});
