import { getOutcome } from "../support/callables.js";
import { createPlayer } from "../support/players.js";

let player;
beforeAll(async () => {
  player = await createPlayer();
});

describe("searchCities", () => {
  test.each([
    ["München", "Munich, Bavaria, Germany"],
    ["MUNCHEN", "Munich, Bavaria, Germany"],
    ["NYC", "New York City, New York, United States"],
    ["  sao   paulo ", "São Paulo, São Paulo, Brazil"],
    ["東京", "Tokyo, Tokyo, Japan"],
    ["toron", "Toronto, Ontario, Canada"],
    ["toro", "Toro, Valle del Cauca Department, Colombia"],
    ["Portland", "Portland, Oregon, United States"],
    ["Portland, Maine", "Portland, Maine, United States"],
    ["london on", "London, Ontario, Canada"],
    ["London UK", "London, England, United Kingdom"],
    ["Paris, TX, USA", "Paris, Texas, United States"],
    ["Córdoba España", "Córdoba, Andalusia, Spain"],
  ])("finds %j as %s", async (query, expectedCity) => {
    const { cities } = await player.callFunction("searchCities", { query });

    expect(`${cities[0].name}, ${cities[0].region}, ${cities[0].country}`).toBe(expectedCity);
  });

  test.each(["", " , ", "zzzzqq", ".*", "|"])("finds nothing for %j", async (query) => {
    expect(await player.callFunction("searchCities", { query })).toEqual({ cities: [] });
  });
});

describe("getFallbackCity", () => {
  // The public addresses belong to universities, and are only looked up in the bundled database.
  test.each([
    ["an IPv4 address", "128.100.100.128", "Toronto"],
    ["an IPv4 address in IPv6 form", "::ffff:128.100.100.128", "Toronto"],
    ["an IPv6 address", "2001:67c:10ec::1", "Zurich"],
    ["the last of several addresses", "129.132.0.1, 128.100.100.128", "Toronto"],
    ["the time zone for a private address", "192.168.1.20", "Madrid"],
    ["the time zone for a malformed address", "unknown", "Madrid"],
  ])("uses %s", async (_, forwardedFor, expectedName) => {
    const city = await player.callFunction(
      "getFallbackCity",
      { timeZone: "Europe/Madrid" },
      { "X-Forwarded-For": forwardedFor },
    );

    expect(city.name).toBe(expectedName);
  });

  test.each([
    ["America/Halifax", "Halifax"],
    ["Asia/Calcutta", "Mumbai"],
    ["Asia/Kolkata", "Mumbai"],
  ])("without an address, gives the largest city of %s", async (timeZone, expectedName) => {
    expect((await player.callFunction("getFallbackCity", { timeZone })).name).toBe(expectedName);
  });

  test.each(["UTC", "Mars/Olympus"])("finds no city for %s", async (timeZone) => {
    expect(await getOutcome(player.callFunction("getFallbackCity", { timeZone }))).toBe(
      "city_not_found",
    );
  });
});
