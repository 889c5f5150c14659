import { renderAsync, screen } from '@testing-library/react-native'

import { Lazy } from './Lazy'

test('a dialog whose code is on its way takes no room on the page', async () => {
  await renderAsync(<Lazy fallback={null} load={() => new Promise(() => {})} />)

  expect(screen.toJSON()).toBeNull()
})
