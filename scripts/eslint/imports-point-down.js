import path from 'node:path'

const SERVER = path.resolve(import.meta.dirname, '../../server')

/** The folder of server/ that holds a file: '' at its top level, and '..' outside it. */
function folderOf(file) {
  const [first, ...rest] = path.relative(SERVER, file).split(path.sep)
  return rest.length > 0 ? first : ''
}

function fileNamed(specifier, importer) {
  if (specifier.startsWith('#server/')) {
    return path.join(SERVER, specifier.slice('#server/'.length))
  }
  if (!specifier.startsWith('.')) return null
  return path.resolve(path.dirname(importer), specifier)
}

/**
 * Takes the layers of server/, lowest first; its top-level files are above them all.
 * ESLint's own rule sees neither `import()` nor where a relative path leads.
 */
export const importsPointDown = {
  meta: {
    schema: [{ type: 'array', items: { type: 'string' } }],
    messages: {
      upward:
        '{{from}} may not import from {{to}}, which is above it. See "Imports" in docs/maintainers/architecture.md.',
      unlisted: 'Add {{from}} to the layers in eslint.config.js.'
    }
  },

  create(context) {
    const order = [...context.options[0], '']
    const from = folderOf(context.filename)
    if (!order.includes(from)) {
      return {
        Program: (node) =>
          context.report({ node, messageId: 'unlisted', data: { from } })
      }
    }

    function check({ source }) {
      if (typeof source?.value !== 'string') return
      const file = fileNamed(source.value, context.filename)
      if (!file) return
      const to = folderOf(file)
      if (order.indexOf(to) <= order.indexOf(from)) return
      const data = { from, to: to || 'the top level' }
      context.report({ node: source, messageId: 'upward', data })
    }
    return {
      ImportDeclaration: check,
      ImportExpression: check,
      ExportAllDeclaration: check,
      ExportNamedDeclaration: check
    }
  }
}
