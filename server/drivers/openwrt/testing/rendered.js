import { FEATURES, renderFeature } from '../render/index.js'

/** Every feature of a configuration in one: its UCI `lines` and its `files`, or the first `failure`. */
export function renderAll(configuration, device) {
  const features = FEATURES.map((name) =>
    renderFeature(name, configuration, { now: 0, ...device })
  )
  return (
    features.find(({ failure }) => failure) ?? {
      lines: features
        .flatMap(({ parts }) => parts)
        .flatMap(({ heading, text }) =>
          heading === 'uci' ? text.split('\n') : []
        ),
      files: features.flatMap(({ files }) => files)
    }
  )
}
