const { withEntitlementsPlist, withInfoPlist } = require('expo/config-plugins');

/**
 * expo-notifications adds the push entitlement and expo-task-manager the background fetch mode.
 * The app posts only local notifications and runs only a location task.
 */
module.exports = function withoutUnusedCapabilities(config) {
    const withoutPush = withEntitlementsPlist(config, (mod) => {
        delete mod.modResults['aps-environment'];
        return mod;
    });
    return withInfoPlist(withoutPush, (mod) => {
        mod.modResults.UIBackgroundModes = mod.modResults.UIBackgroundModes.filter(
            (mode) => mode !== 'fetch',
        );
        return mod;
    });
};
