import { useCallback, useState } from "react";
import { useDebounce } from "use-debounce";
import { useSubscription } from "./useSubscription.js";

const SEARCH_DELAY_MS = 200;

/**
 * Returns the resource of `fetchData(key)`. It fetches again when `key` changes or the network
 * returns, and drops a response that arrives after that. `latestData` may be an earlier key's.
 */
export function useRequest(fetchData, key) {
  const [data, setData] = useState();
  const subscribe = useCallback(
    (requestKey, { onData, onError }) => {
      let isCurrent = true;
      fetchData(requestKey).then(
        (response) => isCurrent && onData(response),
        (error) => isCurrent && onError(error),
      );
      return () => {
        isCurrent = false;
      };
    },
    [fetchData],
  );
  const { hasLoaded, error, retry } = useSubscription({ subscribe, key, onData: setData });
  return { data: hasLoaded ? data : undefined, latestData: data, error, retry };
}

/** Like `useRequest`, for text that is being typed. The last results stay until new ones arrive. */
export function useSearchRequest(search, text) {
  const [query] = useDebounce(text.trim(), SEARCH_DELAY_MS);
  const { data, latestData, error, retry } = useRequest(search, query);
  const isCurrent = data !== undefined && query === text.trim();
  const canShowEarlierResults = !error && latestData?.length > 0;
  return { data: isCurrent || canShowEarlierResults ? latestData : undefined, error, retry };
}
