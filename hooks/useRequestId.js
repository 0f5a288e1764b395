import { useState } from "react";
import { useAdapters } from "../contexts/DependenciesContext.js";

/** Returns an id that stays the same across retries, so that the server creates one document. */
export function useRequestId() {
  const { device } = useAdapters();
  const [requestId] = useState(device.createUuid);
  return requestId;
}
