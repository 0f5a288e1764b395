/** Passes the app's next request to a callable through `handleRequest(url, options)`. */
export function interceptNextCall(functionName, handleRequest) {
  const realFetch = globalThis.fetch;
  globalThis.fetch = (url, options) => {
    if (!url.endsWith(`/${functionName}`)) return realFetch(url, options);
    globalThis.fetch = realFetch;
    return handleRequest(url, options);
  };
}

export function failNextCall(functionName) {
  interceptNextCall(functionName, () => Promise.reject(new TypeError("Network request failed")));
}

/** Lets the next call reach the server, and then fails it as a lost response would. */
export function dropNextResponse(functionName) {
  interceptNextCall(functionName, async (url, options) => {
    await fetch(url, options);
    throw new TypeError("Network request failed");
  });
}
