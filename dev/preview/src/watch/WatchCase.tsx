import type { InputEvent, WatchKey } from "@spindrift/watch/src/services/services";
import { type ReactElement, type ReactNode, useEffect } from "react";

const WHEEL_PIXELS_PER_DETENT = 100;
const ROTATIONS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

type EmitInput = (event: InputEvent) => void;

/** Space is the app key, and the arrows turn the crown. */
function useKeyboard(emitInput: EmitInput): void {
  useEffect(() => {
    function handleKey(event: KeyboardEvent): void {
      const type = event.type === "keydown" ? "keyDown" : "keyUp";
      const delta = ROTATIONS[event.code];
      if (event.code !== "Space" && !delta) return;
      event.preventDefault();
      event.stopPropagation();
      if (delta && type === "keyDown") emitInput({ type: "rotate", delta });
      if (!delta && !event.repeat) emitInput({ type, key: "primary" });
    }
    const subscription = new AbortController();
    const options = { capture: true, signal: subscription.signal };
    window.addEventListener("keydown", handleKey, options);
    window.addEventListener("keyup", handleKey, options);
    return () => subscription.abort();
  }, [emitInput]);
}

function Key(props: { name: WatchKey; label: string; emitInput: EmitInput }): ReactElement {
  const { name: key, label, emitInput } = props;
  return (
    <button
      type="button"
      className={`watch-key watch-key-${key}`}
      aria-label={label}
      title={label}
      onPointerDown={(event) => {
        event.currentTarget.setPointerCapture(event.pointerId);
        emitInput({ type: "keyDown", key });
      }}
      onPointerUp={() => emitInput({ type: "keyUp", key })}
    />
  );
}

export function WatchCase(props: { emitInput: EmitInput; children: ReactNode }): ReactElement {
  const { emitInput, children } = props;
  useKeyboard(emitInput);
  return (
    <div
      className="watch-case"
      onWheel={({ deltaY }) =>
        emitInput({ type: "rotate", delta: deltaY / WHEEL_PIXELS_PER_DETENT })
      }
    >
      <Key name="primary" label="App key" emitInput={emitInput} />
      <Key name="secondary" label="Second key" emitInput={emitInput} />
      <Key name="tertiary" label="Third key" emitInput={emitInput} />
      <div className="watch-display">{children}</div>
    </div>
  );
}
