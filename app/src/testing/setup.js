// Our libraries still use these two parts of React Native, and it warns once in every test file.
const KNOWN_WARNINGS = /^(SafeAreaView|InteractionManager) has been deprecated/
const { warn } = console
console.warn = (message, ...rest) =>
  KNOWN_WARNINGS.test(message) || warn(message, ...rest)

afterEach(() => jest.restoreAllMocks())
