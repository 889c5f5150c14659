const resolve = require('react-native-reanimated/jest/resolver')

// Sentry's libraries also come as CommonJS, which spares compiling a thousand files.
module.exports = (request, options) =>
  resolve(
    request,
    request.startsWith('@sentry/')
      ? { ...options, conditions: ['require', 'default'] }
      : options
  )
