const options = (summary) => ({ config: { public: true }, schema: { summary } });

function appleAssociation({ appleTeamId, iosBundleId }) {
  const apps = appleTeamId ? [`${appleTeamId}.${iosBundleId}`] : [];
  // The contact card and the pictures, one level down, stay with the browser.
  const components = [{ '/': '/u/*/?*', exclude: true }, { '/': '/u/*' }];
  return {
    applinks: { details: apps.map((id) => ({ appIDs: [id], components })) },
    webcredentials: { apps },
  };
}

function androidAssociation({ androidPackage, androidCertSha256 }) {
  if (androidCertSha256.length === 0) return [];
  const relation = ['handle_all_urls', 'get_login_creds'].map(
    (name) => `delegate_permission/common.${name}`
  );
  const target = {
    namespace: 'android_app',
    package_name: androidPackage,
    sha256_cert_fingerprints: androidCertSha256,
  };
  return [{ relation, target }];
}

/** The files that let the phone apps open profile links and share passkeys with this address. */
export async function associationRoutes(app) {
  app.get('/.well-known/apple-app-site-association', options('iOS app links'), async () =>
    appleAssociation(app.config.profiles)
  );
  app.get('/.well-known/assetlinks.json', options('Android app links'), async () =>
    androidAssociation(app.config.profiles)
  );
}
