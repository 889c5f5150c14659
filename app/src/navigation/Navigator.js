import { createNativeStackNavigator } from '@react-navigation/native-stack'

import { routes } from 'routes'

const Stack = createNativeStackNavigator()
const screenOptions = { headerShown: false }

/** `layout` draws around the whole stack, and `scene` draws each screen in it. */
export const Navigator = ({ layout, scene }) => (
  <Stack.Navigator layout={layout} screenOptions={screenOptions}>
    {routes.map(({ name }) => (
      <Stack.Screen key={name} name={name} component={scene} />
    ))}
  </Stack.Navigator>
)
