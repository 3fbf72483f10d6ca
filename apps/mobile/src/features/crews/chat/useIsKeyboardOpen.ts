import { useEffect, useState } from "react";
import { Keyboard } from "react-native";

export function useIsKeyboardOpen(): boolean {
  const [isOpen, setIsOpen] = useState(false);
  useEffect(() => {
    // Android emits only the "Did" events, which on iOS follow the animation.
    const subscriptions = [
      Keyboard.addListener("keyboardWillShow", () => setIsOpen(true)),
      Keyboard.addListener("keyboardDidShow", () => setIsOpen(true)),
      Keyboard.addListener("keyboardWillHide", () => setIsOpen(false)),
      Keyboard.addListener("keyboardDidHide", () => setIsOpen(false)),
    ];
    return () => {
      for (const subscription of subscriptions) subscription.remove();
    };
  }, []);
  return isOpen;
}
