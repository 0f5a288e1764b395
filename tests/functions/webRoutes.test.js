import { fetchWebRoute } from "../support/callables.js";

test.each([
  ["/", 200],
  ["/privacy", 200],
  ["/terms", 200],
  ["/delete-account", 200],
  ["/g/AAAAAAAA", 404],
  ["/g/a%2Fb", 404],
  ["/photos/a%2Fb", 404],
  ["/photos/__reserved__", 404],
  ["/missing", 404],
])("responds to %s with status %i", async (path, expectedStatus) => {
  expect((await fetchWebRoute(path)).status).toBe(expectedStatus);
});

test("associates game links with the iOS app", async () => {
  const response = await fetchWebRoute("/.well-known/apple-app-site-association");

  expect((await response.json()).applinks.details).toEqual([
    { appIDs: ["DEMOTEAM00.app.rimside"], components: [{ "/": "/g/*" }] },
  ]);
});

test("associates links with the Android app", async () => {
  const response = await fetchWebRoute("/.well-known/assetlinks.json");

  expect(await response.json()).toMatchObject([{ target: { package_name: "app.rimside" } }]);
});

test("relays only the OAuth parameters, and only to the app", async () => {
  const response = await fetchWebRoute("/oauth/callback?code=a%26b&state=s&redirect_uri=other", {
    redirect: "manual",
  });

  expect(response.headers.get("location")).toBe("rimside://oauth?code=a%26b&state=s");
});
