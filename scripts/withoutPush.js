const { withEntitlementsPlist } = require('expo/config-plugins');

/**
 * A config plugin. expo-notifications claims the push entitlement, but every notification here is
 * local. It is listed first in app.json, because Expo applies the first plugin's changes last.
 */
module.exports = (config) =>
  withEntitlementsPlist(config, (entitlements) => {
    delete entitlements.modResults['aps-environment'];
    return entitlements;
  });
