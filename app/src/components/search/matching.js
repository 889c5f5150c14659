// Case, accents and punctuation are left out, so "cafe" finds "Café" and "wifi" finds "Wi-Fi".
const plain = (text) =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s'’._-]/g, '')

export const matches = (label, typed) => plain(label).includes(plain(typed))
