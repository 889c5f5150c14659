// The demo's filter and schedule profiles.

const nights = (days, start, end) =>
  days.map((day) => ({ day, start, end, crossesMidnight: true }))

export async function addHomeProfiles(api, home) {
  const path = `/sites/${home.id}`
  const { mac } = home.client('Homework-iPad')
  await api.post(`${path}/filters`, {
    name: 'Children',
    categories: ['adult', 'gambling', 'games', 'social'],
    allowedDomains: ['chess.com'],
    clientMacs: [mac]
  })
  const { id } = await api.post(`${path}/schedules`, {
    name: 'Bedtime',
    blocks: [
      ...nights([0, 1, 2, 3, 4], '20:30', '07:00'),
      ...nights([5, 6], '22:00', '08:00')
    ]
  })
  await api.put(`${path}/clients/${mac}`, { scheduleProfileId: id })
}

export async function addCafeProfiles(api, cafe) {
  const path = `/sites/${cafe.id}`
  await api.post(`${path}/filters`, {
    name: 'Kitchen',
    categories: ['ads', 'social', 'video'],
    clientMacs: [cafe.client('Kitchen-iPad').mac]
  })
  const { id } = await api.post(`${path}/schedules`, {
    name: 'After closing',
    blocks: nights([0, 1, 2, 3, 4, 5, 6], '23:00', '06:00')
  })
  await api.put(`/ssids/${cafe.ssids['Harbour Guest'].id}`, {
    scheduleProfileId: id
  })
}
