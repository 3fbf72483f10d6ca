export type BluetoothState = "ready" | "poweredOff" | "unauthorized" | "unsupported";

export type BluetoothDevice = { id: string; name: string | null };
