import { where } from "firebase/firestore";

/** Returns the query constraints that match the same positions as `containsPosition`. */
export function getBoundsConstraints({ south, north, west, east }) {
  return [
    where("lat", ">=", south),
    where("lat", north === 90 ? "<=" : "<", north),
    where("lng", ">=", west),
    where("lng", east === 180 ? "<=" : "<", east),
  ];
}
