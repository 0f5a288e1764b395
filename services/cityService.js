export function createCityService({ callFunction }) {
  return {
    async searchCities(query) {
      const { cities } = await callFunction("searchCities", { query });
      return cities;
    },

    getFallbackCity: (timeZone) => callFunction("getFallbackCity", { timeZone }),
  };
}
