/** Lets a script use the tests' helpers: `work` gets an `after`, whose functions run last to first. */
export async function withCleanUp(work) {
  const steps = []
  try {
    return await work({ after: (step) => steps.unshift(step) })
  } finally {
    for (const step of steps) await step()
  }
}
