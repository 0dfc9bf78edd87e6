import { Router } from 'express';

import { INVITATION_PATH_PREFIX } from '../shared/invitation-paths';

export type AppIdentity = {
  applicationId: string;
  appleTeamId?: string;
  androidCertificateFingerprints?: string[];
};

/** Serves the files with which iOS and Android verify that the app may open invitation links. */
export function createAssociationRouter(appIdentity: AppIdentity): Router {
  const { applicationId, appleTeamId, androidCertificateFingerprints } = appIdentity;
  const router = Router();

  if (appleTeamId) {
    const appIDs = [`${appleTeamId}.${applicationId}`];
    const components = [{ '/': `${INVITATION_PATH_PREFIX}*` }];
    router.get('/apple-app-site-association', (_request, response) => {
      response.json({ applinks: { details: [{ appIDs, components }] } });
    });
  }
  if (androidCertificateFingerprints) {
    const target = {
      namespace: 'android_app',
      package_name: applicationId,
      sha256_cert_fingerprints: androidCertificateFingerprints,
    };
    // Android takes the paths from the intent filter in app.config.ts.
    router.get('/assetlinks.json', (_request, response) => {
      response.json([{ relation: ['delegate_permission/common.handle_all_urls'], target }]);
    });
  }
  return router;
}
