const path = require('node:path')

const source = path.join(__dirname, 'src')
const rules = path.join(__dirname, '..', 'rules')

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // gluestack's react-stately uses static blocks, which the preset cannot read.
    '@babel/plugin-transform-class-static-block',
    // Nor can it read chrono-node's `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin'
  ],
  overrides: [
    {
      // Our own files only: a package that imports "platform" must not get ours.
      test: (file) => Boolean(file?.startsWith(source)),
      plugins: [
        ['module-resolver', { root: [source], alias: { '#rules': rules } }]
      ]
    }
  ],
  env: {
    // Jest cannot run import(), which loads views and schemas on demand.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] }
  }
}
