import { androidCertFingerprints, appleTeamId } from "../common/configuration.js";
import { APPLICATION_ID } from "../domain/links.js";

export function sendAppleAssociation(request, response) {
  const appIDs = [`${appleTeamId.value()}.${APPLICATION_ID}`];
  response.json({ applinks: { details: [{ appIDs, components: [{ "/": "/g/*" }] }] } });
}

export function sendAndroidAssetLinks(request, response) {
  const fingerprints = androidCertFingerprints.value().split(",");
  response.json([
    {
      relation: ["delegate_permission/common.handle_all_urls"],
      target: {
        namespace: "android_app",
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: fingerprints.map((fingerprint) => fingerprint.trim()),
      },
    },
  ]);
}
