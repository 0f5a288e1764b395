import { useServices } from "../contexts/DependenciesContext.js";
import { MAX_SEARCH_QUERY_LENGTH } from "../functions/domain/limits.js";
import { findShareCode, getLinkCode } from "../functions/domain/shareCode.js";
import { filterCourtsByText } from "../utils/courtSearch.js";
import { useLoadedCourts } from "./useCourts.js";
import { useMapOrigin } from "./useMapView.js";
import { useSearchRequest } from "./useRequest.js";

const MAX_COURT_RESULT_COUNT = 4;

/** Returns what the map's search box finds for `text`: a game code, loaded courts and cities. */
export function useMapSearch(text) {
  const { cityService } = useServices();
  const linkCode = getLinkCode(text);
  const cityQuery = linkCode ? "" : text.slice(0, MAX_SEARCH_QUERY_LENGTH);
  const cities = useSearchRequest(cityService.searchCities, cityQuery);
  const courts = filterCourtsByText(useLoadedCourts(useMapOrigin()), text);
  return {
    shareCode: linkCode ?? findShareCode(text),
    courts: courts.slice(0, MAX_COURT_RESULT_COUNT),
    cities: linkCode ? { data: [] } : cities,
  };
}
