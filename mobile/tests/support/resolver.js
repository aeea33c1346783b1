const resolveForPhone = require('react-native-worklets/jest/resolver');

// Tests talk to a real server, so the network libraries load their Node builds.
const NETWORK_LIBRARIES = /(^|node_modules\/)(axios|socket\.io-client|engine\.io-client|ws)($|\/)/;

module.exports = (request, options) =>
  NETWORK_LIBRARIES.test(request) || NETWORK_LIBRARIES.test(options.basedir)
    ? options.defaultResolver(request, { ...options, conditions: ['node', 'require', 'default'] })
    : resolveForPhone(request, options);
