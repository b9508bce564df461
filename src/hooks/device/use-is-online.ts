import { useEffect, useState } from "react";

import { useAdapters } from "@/adapters/adapters-context";

/** Whether the device has a network connection. The server can still be unreachable. */
export function useIsOnline(): boolean {
  const { network } = useAdapters();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.subscribe(setIsOnline), [network]);
  return isOnline;
}
