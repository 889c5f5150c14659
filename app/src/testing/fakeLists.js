import { idOf, listOf } from './fixtures'

/** Ways to read and change the lists in `data`. They keep what is written, and check nothing. */
export function fakeLists(data) {
  let lastId = 100
  const find = (list, id) =>
    data[list].find((item) => (item.id ?? item.mac) === id)
  const remove = (list) => (id) => {
    data[list] = data[list].filter((item) => item.id !== id)
  }
  const update = (list) => (id, values) => Object.assign(find(list, id), values)
  function add(list, item) {
    data[list].push({ ...item, id: idOf(++lastId) })
    return data[list].at(-1)
  }

  /** The methods of a `siteResource`. `complete` adds what the server would to a new item. */
  const siteResource = (list, complete = (item) => item) => ({
    list: (siteId) =>
      listOf(data[list].filter((item) => (item.siteId ?? siteId) === siteId)),
    create: (siteId, values) =>
      add(list, complete({ ...values, siteId, revision: 1 })),
    update: update(list),
    remove: remove(list)
  })

  return { find, add, update, remove, siteResource }
}
