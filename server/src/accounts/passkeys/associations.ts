import {buildLinkPath} from '@bambalina/core/links/linkPaths';
import {commonErrors} from '../../http/errors';
import type {Settings} from '../../settings';

/** The iOS bundle identifier and the Android application id. */
const APP_ID = 'app.bambalina';

const APP_LINK_KINDS = ['production', 'venue', 'user'] as const;

export function buildAppleAssociation({APPLE_TEAM_ID}: Settings) {
  if (!APPLE_TEAM_ID) {
    throw commonErrors.notFound();
  }
  const appIds = [`${APPLE_TEAM_ID}.${APP_ID}`];
  const components = APP_LINK_KINDS.map(kind => ({
    '/': buildLinkPath(kind, '*'),
  }));
  return {
    applinks: {details: [{appIDs: appIds, components}]},
    webcredentials: {apps: appIds},
  };
}

export function buildAndroidAssociation({ANDROID_CERT_FINGERPRINTS}: Settings) {
  if (!ANDROID_CERT_FINGERPRINTS) {
    throw commonErrors.notFound();
  }
  return [
    {
      relation: [
        'delegate_permission/common.handle_all_urls',
        'delegate_permission/common.get_login_creds',
      ],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
      },
    },
  ];
}
