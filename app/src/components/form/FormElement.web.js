/** Password managers look for a real form with a submit button. */
export function FormElement({ onSubmit, children }) {
  function submit(event) {
    event.preventDefault()
    event.stopPropagation()
    onSubmit()
  }
  return (
    <form method="post" noValidate onSubmit={submit}>
      {children}
      <input type="submit" hidden />
    </form>
  )
}
