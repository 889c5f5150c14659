import {
  createNavigatorFactory,
  NavigationContext,
  NavigationRouteContext,
  StackRouter,
  useNavigationBuilder
} from '@react-navigation/native'

import { routes } from 'routes'

/*
 * A tab stays open all day, so only the newest entry of its history is mounted.
 * The scene has no key: what two entries share, such as the list beside a
 * detail pane, keeps its scroll position and selection.
 */
function NewestEntry({ scene: Scene, ...options }) {
  const { state, descriptors, NavigationContent } = useNavigationBuilder(
    StackRouter,
    options
  )
  const { route, navigation } = descriptors[state.routes[state.index].key]
  return (
    <NavigationContent>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Scene route={route} />
        </NavigationRouteContext>
      </NavigationContext>
    </NavigationContent>
  )
}

const History = createNavigatorFactory(NewestEntry)()

export const Navigator = ({ layout, scene }) => (
  <History.Navigator layout={layout} scene={scene}>
    {routes.map(({ name }) => (
      <History.Screen key={name} name={name} component={scene} />
    ))}
  </History.Navigator>
)
