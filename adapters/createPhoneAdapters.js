import DateTimePicker from "./DateTimePicker.js";
import { device } from "./device.js";
import { GoogleMapMarker, GoogleMapView } from "./GoogleMap.js";
import { haptics } from "./haptics.js";
import { links } from "./links.js";
import { location } from "./location.js";
import { network } from "./network.js";
import { createOAuth } from "./oauth.js";
import { photoPicker } from "./photoPicker.js";
import { shareSheet } from "./shareSheet.js";

/** Returns everything through which the app reaches the phone. */
export function createPhoneAdapters(configuration) {
  return {
    DateTimePicker,
    MapMarker: GoogleMapMarker,
    MapView: GoogleMapView,
    device,
    haptics,
    links,
    location,
    network,
    oauth: createOAuth(configuration),
    photoPicker,
    shareSheet,
  };
}
