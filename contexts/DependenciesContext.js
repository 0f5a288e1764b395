import { createContext, useContext } from "react";

/** Carries the `{ services, adapters, configuration }` that the entry point built. */
export const DependenciesContext = createContext(null);

export function useServices() {
  return useContext(DependenciesContext).services;
}

export function useAdapters() {
  return useContext(DependenciesContext).adapters;
}

export function useConfiguration() {
  return useContext(DependenciesContext).configuration;
}
