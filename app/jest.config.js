// Packages that publish only ES modules or JSX, which Jest must compile.
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  'standard-navigation',
  '@gluestack',
  '@expo',
  '@sentry/react-native',
  '@legendapp',
  'lucide-react-native',
  '@reduxjs',
  'react-redux',
  'immer',
  'pretty-',
  'parse-ms',
  'd3-',
  'internmap'
]

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  modulePaths: ['<rootDir>/src'],
  moduleNameMapper: {
    '^@gluestack-ui/themed$': '<rootDir>/src/testing/gluestack.js'
  },
  resolver: './src/testing/resolver.js',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './src/testing/nativeModules.js'
  ],
  setupFilesAfterEnv: ['./src/testing/setup.js'],
  transform: {
    '\\.(m?js|jsx|tsx?)$': [
      'babel-jest',
      { cwd: __dirname, inputSourceMap: false }
    ]
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNCOMPILED.join('|')}))`],
  // The first test of a run compiles the whole app.
  testTimeout: 240_000
}
