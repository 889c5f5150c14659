/** JSON as ubus prints it: tabs, one member a line, a blank line in what is empty. */
export const formatJson = (value) =>
  `${JSON.stringify(value, null, '\t').replace(
    /^(\t*)(.*)([[{])([\]}],?)$/gm,
    '$1$2$3\n$1\t\n$1$4'
  )}\n`
