export const OPENSTREETMAP_CREDIT = {
  subject: "Courts",
  attribution: "© OpenStreetMap contributors, ODbL",
  url: "https://www.openstreetmap.org/copyright",
};

export const DATA_CREDITS = [
  OPENSTREETMAP_CREDIT,
  {
    subject: "Cities and neighbourhoods",
    attribution: "GeoNames, CC BY 4.0",
    url: "https://www.geonames.org",
  },
  {
    subject: "City from IP address",
    attribution: "IP Geolocation by DB-IP, CC BY 4.0",
    url: "https://db-ip.com",
  },
];
