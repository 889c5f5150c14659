// Reading the kernel's binary data.

const macAt = (bytes, at) =>
  join(
    ':',
    map([0, 1, 2, 3, 4, 5], (n) => sprintf('%02x', ord(bytes, at + n)))
  );

/** Two bytes, the low one first. */
const wordAt = (bytes, at) => ord(bytes, at) | (ord(bytes, at + 1) << 8);

return { macAt, wordAt };
