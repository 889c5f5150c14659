import { createHash } from 'node:crypto'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'
import staticFiles from '@fastify/static'
import { notFound } from './errors.js'

/** Names the web build, so that an open tab can tell that the server was upgraded. */
export function webBuildId(webDir) {
  const index = path.join(webDir, 'index.html')
  if (!existsSync(index)) return 'none'
  return createHash('sha256')
    .update(readFileSync(index))
    .digest('hex')
    .slice(0, 12)
}

export async function serveWebApp(app, webDir) {
  await app.register(staticFiles, {
    root: path.resolve(webDir),
    serve: false,
    preCompressed: true,
    cacheControl: false
  })

  app.get('/', (request, reply) => reply.redirect('/app/'))
  app.get('/app', (request, reply) => reply.redirect('/app/'))

  // Asset names hold a hash of their content.
  app.get('/app/assets/:file', (request, reply) => {
    const file = path.join('assets', path.basename(request.params.file))
    if (!existsSync(path.join(webDir, file))) throw notFound()
    return reply
      .header('cache-control', 'public, max-age=31536000, immutable')
      .sendFile(file)
  })

  // Any other path is a screen, unless it names a file such as the icon.
  app.get('/app/*', (request, reply) => {
    const name = request.params['*']
    const isFile = /^[\w-]+\.(svg|png|ico|js|webmanifest)$/.test(name)
    return reply
      .header('cache-control', 'no-cache')
      .sendFile(isFile ? name : 'index.html')
  })
}
