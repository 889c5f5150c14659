// The components of @gluestack-ui/themed that the app uses. Jest would otherwise
// compile and load all fifty, for every test file.
export * from '@gluestack-ui/themed/build/components/Button'
export * from '@gluestack-ui/themed/build/components/Card'
export * from '@gluestack-ui/themed/build/components/Input'
