import { type BluetoothAdapter, BluetoothError } from "@/adapters/bluetooth/bluetooth-adapter";
import { PROMPT } from "@/domain/obd/adapter-responses";

const DEFAULT_TIMEOUT_MS = 8_000;

export interface CommandChannel {
  /** Resolves to the response, prompt included. Await it before sending the next command. */
  sendCommand(command: string, timeoutMs?: number): Promise<string>;
  close(): Promise<void>;
}

interface PendingCommand {
  resolve(response: string): void;
  reject(error: unknown): void;
}

/** Connects to `deviceId` and splits its byte stream into one response per command. */
export async function openCommandChannel(
  bluetooth: BluetoothAdapter,
  deviceId: string,
  onDisconnect?: () => void,
): Promise<CommandChannel> {
  let buffer = "";
  let pendingCommand: PendingCommand | undefined;
  let isOpen = true;

  function markClosed() {
    isOpen = false;
    pendingCommand?.reject(new BluetoothError("disconnected", `Device ${deviceId} disconnected`));
  }

  const connection = await bluetooth.connectDevice(deviceId, {
    onData(chunk) {
      const responses = (buffer + chunk).split(PROMPT);
      buffer = responses.pop() ?? "";
      // Some adapters send a second, empty prompt after a response.
      const response = responses.find((text) => /[^\s\0]/.test(text));
      if (response) pendingCommand?.resolve(response + PROMPT);
    },
    onDisconnect() {
      markClosed();
      onDisconnect?.();
    },
  });

  return {
    async sendCommand(command, timeoutMs = DEFAULT_TIMEOUT_MS) {
      if (!isOpen) throw new BluetoothError("disconnected", `Channel closed before ${command}`);
      let timer: ReturnType<typeof setTimeout> | undefined;
      try {
        return await new Promise<string>((resolve, reject) => {
          pendingCommand = { resolve, reject };
          timer = setTimeout(() => {
            // A late response would be attributed to the next command.
            isOpen = false;
            reject(new BluetoothError("timeout", `No response to ${command} in ${timeoutMs} ms`));
          }, timeoutMs);
          connection.write(`${command}\r`).catch(reject);
        });
      } finally {
        clearTimeout(timer);
        pendingCommand = undefined;
      }
    },
    close() {
      markClosed();
      return connection.close();
    },
  };
}
